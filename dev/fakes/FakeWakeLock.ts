import type { WakeLock } from '@/utils/services/WakeLock';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  async acquire(): Promise<void> {
    this.isHeld = true;
  }

  async release(): Promise<void> {
    this.isHeld = false;
  }
}
