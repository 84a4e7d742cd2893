import type { PushPayload } from '@/services/api/generated';
import { FakeNotifications } from './fake-live-services';

const BANNER_DURATION_MS = 5_000;
const BANNER_STYLE =
  'position:fixed;top:8px;left:8px;right:8px;z-index:9999;padding:12px 16px;' +
  'border-radius:16px;background:#1f2937;color:#fff;font:14px/1.4 system-ui;' +
  'white-space:pre-line;box-shadow:0 8px 24px #0005;cursor:pointer';

/** Draws each notification as a banner over the preview. */
export class BrowserNotifications extends FakeNotifications {
  override async show(payload: PushPayload): Promise<void> {
    const banner = document.createElement('div');
    banner.dataset.testid = 'system-notification';
    banner.title = `${payload.title}\n${payload.body}`;
    // A closed shadow root keeps the text out of the app's document, like a banner of the OS.
    banner.attachShadow({ mode: 'closed' }).textContent = banner.title;
    banner.style.cssText = BANNER_STYLE;
    banner.onclick = () => {
      banner.remove();
      this.tapNotification(payload);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
