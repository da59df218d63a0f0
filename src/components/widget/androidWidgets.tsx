import type { ReactElement } from 'react';
import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/utils/brand/colors';
import { clampToRange, type Range } from '@/utils/mix/ranges';
import type { WidgetStore } from '@/utils/services/WidgetStore';
import type { WidgetPayload } from '@/utils/widget/widgetPayload';

import { EmptyWidget } from './EmptyWidget';
import { MediumDrops } from './MediumDrops';
import { MixWidget } from './MixWidget';
import { SmallDrops } from './SmallDrops';

// `name` is registered in app.json. `width` and `height` are the size in dp at a scale of 1.
const SMALL_LAYOUT = { name: 'SmallMix', width: 160, height: 152, padding: 16, Drops: SmallDrops };
const MEDIUM_LAYOUT = {
  name: 'MediumMix',
  width: 300,
  height: 160,
  padding: 20,
  Drops: MediumDrops,
};
const SCALE_RANGE: Range = { min: 0.6, max: 1.4 };

/** Renders both themes, so the launcher can follow the system theme without starting the app. */
function renderThemes(
  { widgetName, width, height }: WidgetInfo,
  payload: WidgetPayload | undefined,
): WidgetRepresentation {
  const layout = widgetName === MEDIUM_LAYOUT.name ? MEDIUM_LAYOUT : SMALL_LAYOUT;
  const scale = clampToRange(Math.min(width / layout.width, height / layout.height), SCALE_RANGE);

  function renderTheme(colors: Colors): ReactElement {
    const theme = { colors, scale };
    if (!payload) return <EmptyWidget theme={theme} />;

    return (
      <MixWidget payload={payload} theme={theme} horizontalPadding={layout.padding}>
        <layout.Drops payload={payload} theme={theme} />
      </MixWidget>
    );
  }

  return { light: renderTheme(LIGHT_COLORS), dark: renderTheme(DARK_COLORS) };
}

/** Rejects where the native module is absent, as in Expo Go. */
export async function redrawAndroidWidgets(payload: WidgetPayload): Promise<void> {
  for (const { name } of [SMALL_LAYOUT, MEDIUM_LAYOUT]) {
    await requestWidgetUpdate({
      widgetName: name,
      renderWidget: (widgetInfo) => renderThemes(widgetInfo, payload),
    });
  }
}

/** Android runs the handler without the app when a widget is added, resized or updated. */
export function createWidgetTaskHandler(widgetStore: WidgetStore): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;

    // A new widget stays invisible until it is rendered, so a failed read shows the empty state.
    const payload = await widgetStore.readPayload().catch(() => undefined);
    renderWidget(renderThemes(widgetInfo, payload));
  };
}
