import { AxiosError, getAdapter } from 'axios';
import { signIn } from '@test/real-server/accounts';
import { TestDevice } from '@test/test-device';

export const CONNECTION_MODES = ['online', 'offline', 'losesReplies', 'repeatsRequests'];

const sendRequest = getAdapter('http');

/** Rewrites a push as a phone would send it whose clock is `clockOffsetMs` ahead. */
function shiftTimestamps(json, clockOffsetMs) {
  return JSON.stringify(
    JSON.parse(json, (key, value) =>
      key === 'sentAt' || key === 'updatedAt'
        ? new Date(Date.parse(value) + clockOffsetMs).toISOString()
        : value,
    ),
  );
}

/** A device of `user` with a skewed clock, whose connection to the real server can misbehave. */
export class FaultyDevice extends TestDevice {
  connectionMode = 'online';

  constructor(
    readonly user,
    private readonly clockOffsetMs,
  ) {
    super({ baseUrl: user.serverUrl, adapter: (config) => this.transmit(config) });
  }

  /** Does what the user would do next: reopens a killed app, or signs in after a 401. */
  async resume() {
    if (this.storage.remainingWriteCount < 0) await this.restart();
    if (!this.workspace) {
      const { serverUrl, session } = this.user;
      await this.signIn((await signIn({ url: serverUrl }, session.user.email)).session);
    }
    if (this.storage.remainingWriteCount < 0) await this.resume();
  }

  async revokeToken() {
    const headers = { Authorization: `Bearer ${this.session.token}` };
    await fetch(`${this.user.serverUrl}/auth/sign-out`, { method: 'POST', headers });
  }

  private async transmit(config) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (this.connectionMode === 'offline') throw networkError;
    const data = config.data && shiftTimestamps(config.data, this.clockOffsetMs);
    const forwardRequest = () => sendRequest({ ...config, data });

    if (this.connectionMode === 'repeatsRequests')
      return (await Promise.all([forwardRequest(), forwardRequest()]))[1];
    const response = await forwardRequest();
    if (this.connectionMode === 'losesReplies' && config.method === 'post') throw networkError;
    return response;
  }
}
