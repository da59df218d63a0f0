/** Keeps the screen on between `acquire` and `release`. */
export type WakeLock = {
  acquire(): Promise<void>;
  release(): Promise<void>;
};
