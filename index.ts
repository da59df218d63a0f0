import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useState, type ReactNode } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/components/App';
import { createWidgetTaskHandler, redrawAndroidWidgets } from '@/components/widget/androidWidgets';
import { createNativeServices } from '@/utils/services/createNativeServices';
import { createNativeWidgetStore } from '@/utils/services/createNativeWidgetStore';
import { ignoreRejection } from '@/utils/services/ignoreRejection';

const widgetStore = createNativeWidgetStore(redrawAndroidWidgets);

function PhoneApp(): ReactNode {
  // Android can start several activities in one runtime, each with its own launch URL.
  const [services] = useState(() => createNativeServices(widgetStore));
  return createElement(App, { services });
}

void ignoreRejection(preventAutoHideAsync());
registerRootComponent(PhoneApp);
registerWidgetTaskHandler(createWidgetTaskHandler(widgetStore));
