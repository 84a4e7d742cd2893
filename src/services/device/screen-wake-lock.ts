export interface ScreenWakeLock {
  /** Keeps the screen on until `release` is called. */
  acquire(): void;
  release(): void;
}
