import type { Haptics } from '@/utils/services/Haptics';

export class FakeHaptics implements Haptics {
  tickCount = 0;

  async playTick(): Promise<void> {
    this.tickCount += 1;
  }
}
