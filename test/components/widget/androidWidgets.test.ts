import { AppRegistry, NativeModules } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createWidgetTaskHandler, redrawAndroidWidgets } from '@/components/widget/androidWidgets';
import { createWidgetPayload } from '@/utils/widget/widgetPayload';

import appConfig from '../../../app.json';
import { FakeWidgetStore } from '../../../dev/fakes/FakeWidgetStore';
import { buildInput } from '../../support/builders';

// The library selects its native module at import. Only that module is replaced, so the trees
// below are the ones that the library sends to Android.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

const SMALL_WIDGET = { widgetName: 'SmallMix', widgetId: 1, width: 160, height: 160 };
const MEDIUM_WIDGET = { widgetName: 'MediumMix', widgetId: 2, width: 340, height: 160 };
const PAYLOAD = createWidgetPayload({ input: buildInput({ thinnerOverride: 0 }) }, 'psi');

let widgetStore: FakeWidgetStore;

beforeEach(() => {
  drawWidgetById.mockClear();
  widgetStore = new FakeWidgetStore();
  widgetStore.payload = PAYLOAD;
});

/** Returns the light and dark trees that the headless task draws. */
async function runWidgetTask(widgetInfo, widgetAction = 'WIDGET_UPDATE') {
  registerWidgetTaskHandler(createWidgetTaskHandler(widgetStore));
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...widgetInfo, widgetAction });
  return drawWidgetById.mock.lastCall?.[0];
}

function getTextProps(tree) {
  return tree.type === 'TextWidget' ? [tree.props] : tree.children.flatMap(getTextProps);
}

function getTexts(tree) {
  return getTextProps(tree).map(({ text }) => text);
}

function getContentHeight({ props, children }) {
  if (typeof props.height === 'number') return props.height;

  const heights = children.map(getContentHeight);
  const innerHeight =
    props.orientation === 'HORIZONTAL'
      ? Math.max(...heights)
      : heights.reduce((sum, height) => sum + height, 0);
  return innerHeight + (props.padding ? props.padding.top + props.padding.bottom : 0);
}

test('the small widget shows the paint, the drops and the setup', async () => {
  const { light } = await runWidgetTask(SMALL_WIDGET);

  expect(getTexts(light).join('|')).toBe(
    'Reaper Master Series|10|:|0|paint : thinner|20 psi · 0.2 mm',
  );
});

test('the medium widget labels each drop count', async () => {
  const { light } = await runWidgetTask(MEDIUM_WIDGET);

  expect(getTexts(light).join('|')).toBe(
    'Reaper Master Series|10|paint|:|0|thinner|20 psi · 0.2 mm',
  );
});

describe.each([SMALL_WIDGET, MEDIUM_WIDGET])('$widgetName', (widgetInfo) => {
  test('shows the name of a saved recipe above its paint', async () => {
    widgetStore.payload = createWidgetPayload({ recipeName: 'Tank', input: buildInput() }, 'psi');

    const { light } = await runWidgetTask(widgetInfo);

    expect(getTexts(light).slice(0, 2)).toEqual(['Tank', 'Reaper Master Series']);
  });

  test.each([
    { theme: 'light', surface: '#FFFFFF', paint: '#C42648', thinner: '#086B80' },
    { theme: 'dark', surface: '#1C1C1F', paint: '#FF7A8A', thinner: '#72D5E8' },
  ])('has the colors of the $theme theme', async ({ theme, surface, paint, thinner }) => {
    const tree = (await runWidgetTask(widgetInfo))[theme];

    const colorsByText = getTextProps(tree).map(({ text, color }) => [text, color]);
    expect(tree.props.backgroundColor).toBe(surface);
    expect(Object.fromEntries(colorsByText)).toMatchObject({ 10: paint, 0: thinner });
  });

  test('opens the link of its mix on a tap', async () => {
    const { light } = await runWidgetTask(widgetInfo);

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: PAYLOAD.link },
    });
  });

  test('describes the mix to a screen reader', async () => {
    const { light } = await runWidgetTask(widgetInfo);

    expect(light.props.accessibilityLabel).toBe(
      'Reaper Master Series, 10 paint : 0 thinner, 20 psi · 0.2 mm',
    );
  });

  test('shows "No recipe yet" and links to the calculator without a payload', async () => {
    widgetStore.payload = undefined;

    const { light, dark } = await runWidgetTask(widgetInfo);

    expect([light, dark].map(getTexts)).toEqual([['No recipe yet'], ['No recipe yet']]);
    expect(light.props.clickActionData).toEqual({ uri: 'skimdrop://calculator' });
  });

  test('fits a saved recipe in its minimum height', async () => {
    widgetStore.payload = createWidgetPayload({ recipeName: 'Tank', input: buildInput() }, 'psi');

    const { light } = await runWidgetTask({ ...widgetInfo, height: 110 });

    expect(getContentHeight(light)).toBeLessThanOrEqual(110);
  });

  test('has no font size under 11 dp at its minimum height', async () => {
    const { light } = await runWidgetTask({ ...widgetInfo, height: 110 });

    expect(Math.min(...getTextProps(light).map(({ fontSize }) => fontSize))).toBe(11);
  });
});

test.each([
  ['WIDGET_ADDED', 1],
  ['WIDGET_UPDATE', 1],
  ['WIDGET_RESIZED', 1],
  ['WIDGET_DELETED', 0],
])('%s has a draw count of %i', async (widgetAction, expectedCount) => {
  await runWidgetTask(SMALL_WIDGET, widgetAction);

  expect(drawWidgetById).toHaveBeenCalledTimes(expectedCount);
});

test('shows the empty state when the read fails', async () => {
  jest.spyOn(widgetStore, 'readPayload').mockRejectedValue(new Error('Database is locked'));

  const { light } = await runWidgetTask(SMALL_WIDGET, 'WIDGET_ADDED');

  expect(getTexts(light)).toEqual(['No recipe yet']);
});

test('redraws every widget that app.json registers', async () => {
  const [, { widgets }] = appConfig.expo.plugins.find(
    ([pluginName]) => pluginName === 'react-native-android-widget',
  );
  getWidgetInfo.mockImplementation(async (widgetName) => [{ ...SMALL_WIDGET, widgetName }]);

  await redrawAndroidWidgets(PAYLOAD);

  const drawnNames = drawWidgetById.mock.calls.map(([, widgetName]) => widgetName);
  expect(drawnNames).toEqual(widgets.map(({ name }) => name));
});
