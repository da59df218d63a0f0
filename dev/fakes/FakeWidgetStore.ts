import type { WidgetStore } from '@/utils/services/WidgetStore';
import type { WidgetPayload } from '@/utils/widget/widgetPayload';

export class FakeWidgetStore implements WidgetStore {
  payload: WidgetPayload | undefined;
  writeCount = 0;
  shouldRejectWrites = false;

  async readPayload(): Promise<WidgetPayload | undefined> {
    return this.payload;
  }

  async writePayload(payload: WidgetPayload): Promise<void> {
    if (this.shouldRejectWrites) throw new Error('FakeWidgetStore rejected writePayload');
    this.payload = payload;
    this.writeCount += 1;
  }
}
