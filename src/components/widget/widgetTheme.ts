import type { Colors } from '@/utils/brand/colors';
import type { WidgetPayload } from '@/utils/widget/widgetPayload';

/** Passed as a prop: the library calls components as plain functions, so hooks are unavailable. */
export type WidgetTheme = {
  colors: Colors;
  /** Multiplies every dimension, because the size of a widget depends on the launcher's grid. */
  scale: number;
};

export type MixProps = { payload: WidgetPayload; theme: WidgetTheme };
