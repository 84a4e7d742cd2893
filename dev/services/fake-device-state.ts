import type { AppLifecycle } from '@/services/device/app-lifecycle';
import type { Network } from '@/services/device/network';
import { ObservableValue } from '@/utils/observable-value';

export class FakeNetwork implements Network {
  readonly isOnline = new ObservableValue(true);

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline.getValue());
    return this.isOnline.subscribe(() => listener(this.isOnline.getValue()));
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  readonly isInForeground = new ObservableValue(true);

  subscribe(listener: (isInForeground: boolean) => void): () => void {
    return this.isInForeground.subscribe(() => listener(this.isInForeground.getValue()));
  }
}
