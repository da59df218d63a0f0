export type Haptics = {
  /** Rejects on a device without a haptic engine. */
  playTick(): Promise<void>;
};
