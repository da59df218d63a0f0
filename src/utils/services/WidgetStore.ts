import type { WidgetPayload } from '@/utils/widget/widgetPayload';

export type WidgetStore = {
  readPayload(): Promise<WidgetPayload | undefined>;
  /** Stores `payload` and redraws the widgets. Can reject where the widget module is absent. */
  writePayload(payload: WidgetPayload): Promise<void>;
};
