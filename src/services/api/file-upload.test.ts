import { AxiosHeaders } from 'axios';
import { createFileUploadOptions, UPLOAD_STALL_TIMEOUT_MS } from './file-upload';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

/** No timer fires during a suspension, and an overdue timer fires once on resume. */
function simulateSuspension(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  jest.advanceTimersToNextTimer();
}

describe('createFileUploadOptions', () => {
  it('does not count the time that the app was suspended as a stall', () => {
    const upload = jest.fn((_request) => new Promise<never>(() => undefined));
    const fileTransfer = { upload, download: jest.fn() };
    const { adapter } = createFileUploadOptions({ fileTransfer, fileUri: 'file:///contract' });
    void adapter({ url: 'http://localhost/attachments', headers: new AxiosHeaders() });

    simulateSuspension(5 * UPLOAD_STALL_TIMEOUT_MS);

    expect(upload.mock.calls[0][0].signal.aborted).toBe(false);
  });
});
