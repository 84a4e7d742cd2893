import type { Coordinates, Location } from '@/services/device/location';

const LYON = { lat: 45.76, lng: 4.84 };

export class FakeLocation implements Location {
  /** The user's answer to the prompt. */
  willGrantPermission = true;
  private isGranted = false;

  async requestPermission(): Promise<boolean> {
    this.isGranted = this.willGrantPermission;
    return this.isGranted;
  }

  async getPosition(): Promise<Coordinates | undefined> {
    return this.isGranted ? LYON : undefined;
  }
}
