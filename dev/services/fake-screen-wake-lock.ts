import type { ScreenWakeLock } from '@/services/device/screen-wake-lock';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isAcquired = false;

  acquire(): void {
    this.isAcquired = true;
  }

  release(): void {
    this.isAcquired = false;
  }
}
