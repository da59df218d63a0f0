import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { parseWidgetPayload, type WidgetPayload } from '@/utils/widget/widgetPayload';

import type { WidgetStore } from './WidgetStore';

const APP_GROUP = 'group.app.skimdrop';
const STORAGE_KEY = 'widget';

export type RedrawAndroidWidgets = (payload: WidgetPayload) => Promise<void>;

function createAndroidWidgetStore(redrawWidgets: RedrawAndroidWidgets): WidgetStore {
  return {
    readPayload: async () => parseWidgetPayload(await AsyncStorage.getItem(STORAGE_KEY)),

    async writePayload(payload) {
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(payload));
      await redrawWidgets(payload);
    },
  };
}

function createIosWidgetStore(): WidgetStore {
  const storage = new ExtensionStorage(APP_GROUP);

  return {
    readPayload: async () => parseWidgetPayload(storage.get(STORAGE_KEY)),

    async writePayload(payload) {
      storage.set(STORAGE_KEY, JSON.stringify(payload));
      ExtensionStorage.reloadWidget();
    },
  };
}

/** The entry point passes `redrawAndroidWidgets`, because that function renders components. */
export function createNativeWidgetStore(redrawAndroidWidgets: RedrawAndroidWidgets): WidgetStore {
  return Platform.OS === 'android'
    ? createAndroidWidgetStore(redrawAndroidWidgets)
    : createIosWidgetStore();
}
