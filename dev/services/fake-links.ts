import type { Links } from '@/services/device/links';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];

  async open(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSettings(): Promise<void> {
    return this.open('app-settings:');
  }
}
