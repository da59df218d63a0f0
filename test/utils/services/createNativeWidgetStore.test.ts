import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createNativeWidgetStore } from '@/utils/services/createNativeWidgetStore';
import { createWidgetPayload } from '@/utils/widget/widgetPayload';

import { buildInput } from '../../support/builders';
import { getSwiftConstant } from '../../support/swiftSource';

const mockUserDefaults = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The library reads its native module once, at import.
jest.mock('@bacons/apple-targets', () => {
  globalThis.expo.modules.ExtensionStorage = {
    get: (key, appGroup) => mockUserDefaults.get(`${appGroup}/${key}`) ?? null,
    setString: (key, value, appGroup) => mockUserDefaults.set(`${appGroup}/${key}`, value),
    reloadWidget: jest.fn(),
  };
  return jest.requireActual('@bacons/apple-targets');
});

const PAYLOAD = createWidgetPayload({ recipeName: 'Desert tank', input: buildInput() }, 'psi');

function createStore(platform, redrawAndroidWidgets = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeWidgetStore(redrawAndroidWidgets);
}

beforeEach(async () => {
  mockUserDefaults.clear();
  await AsyncStorage.clear();
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('has no payload before the first write', async () => {
    expect(await createStore(platform).readPayload()).toBeUndefined();
  });

  test('reads the payload that another instance wrote', async () => {
    await createStore(platform).writePayload(PAYLOAD);

    expect(await createStore(platform).readPayload()).toEqual(PAYLOAD);
  });
});

test('redraws the Android widgets after a write', async () => {
  const redrawAndroidWidgets = jest.fn();

  await createStore('android', redrawAndroidWidgets).writePayload(PAYLOAD);

  expect(redrawAndroidWidgets).toHaveBeenCalledWith(PAYLOAD);
});

test('reloads the iOS widgets after a write', async () => {
  const reloadWidget = jest.spyOn(ExtensionStorage, 'reloadWidget');

  await createStore('ios').writePayload(PAYLOAD);

  expect(reloadWidget).toHaveBeenCalledTimes(1);
});

test('writes one JSON string to the App Group and key that Swift reads', async () => {
  await createStore('ios').writePayload(PAYLOAD);

  const swiftKey = `${getSwiftConstant('appGroup')}/${getSwiftConstant('storageKey')}`;
  expect([...mockUserDefaults]).toEqual([[swiftKey, JSON.stringify(PAYLOAD)]]);
});
