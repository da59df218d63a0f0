import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/components/App';
import { createNativeServices } from '@/utils/services/createNativeServices';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

const services = createNativeServices();

void ignoreRejection(preventAutoHideAsync());
registerRootComponent(() => createElement(App, { services }));
