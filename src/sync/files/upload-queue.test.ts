import { UPLOAD_STALL_TIMEOUT_MS } from '@/services/api/file-upload';
import { StorageError } from '@/services/error-message';
import { getStoredFiles } from '@dev/api/file-routes';
import { Refusal } from '@dev/api/route';
import { createTestEvent, TEST_ORG_ID } from '@test/factories';
import {
  createSyncedDevice,
  enqueueFile,
  interceptRoute,
  interceptRouteOnce,
  runPendingTasks,
  setOnline,
} from '@test/sync-fixture';
import { draftCreate } from '../mutation-drafts';

const UPLOAD_ROUTE = 'POST /events/:eventId/attachments';
const MAX_RETRY_DELAY_MS = 60_000;

const event = createTestEvent({ date: '2027-09-04' });

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-09T12:00'), doNotFake: ['nextTick'] });
  ({ server, device } = await createSyncedDevice({ event: [event] }));
});

afterEach(() => {
  jest.useRealTimers();
});

const listUploads = () => device.state.files.uploads;
const listServerFileNames = () => server.listRecords('attachment').map((file) => file.fileName);

/** Makes the next upload hang until it is aborted. Returns an object that receives its request. */
function suspendNextUpload() {
  const transfer = { request: undefined };
  jest.spyOn(device.services.fileTransfer, 'upload').mockImplementationOnce((request) => {
    transfer.request = request;
    return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
  });
  return transfer;
}

describe('upload queue', () => {
  it('uploads the same bytes after an offline pick, a cleared OS cache and a restart', async () => {
    await setOnline({ server, device }, false);
    await enqueueFile(device, event.id, { content: 'Signed by both parties' });
    await device.services.fileStore.clearTemporaryFiles();
    await device.restart();

    await setOnline({ server, device }, true);

    const [storedFile] = getStoredFiles(server.database).values();
    expect(await storedFile.text()).toBe('Signed by both parties');
    expect(listUploads()).toEqual([]);
  });

  it('waits for its event to sync', async () => {
    const newEvent = createTestEvent();
    interceptRouteOnce(server, 'POST /sync/push', () => {
      throw new Refusal(500, 'INTERNAL_ERROR', 'Something went wrong.');
    });
    await device.save(draftCreate('event', newEvent.id, newEvent));

    await enqueueFile(device, newEvent.id);
    expect(listUploads()).toMatchObject([{ status: 'queued' }]);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listServerFileNames()).toEqual(['Contract.pdf']);
  });

  it('does not time out while a slow upload is moving', async () => {
    const transfer = suspendNextUpload();
    await enqueueFile(device, event.id);

    for (const progress of [0.1, 0.2, 0.3]) {
      await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
      transfer.request.onProgress(progress);
    }

    expect(transfer.request.signal.aborted).toBe(false);
    expect(listUploads()).toMatchObject([{ status: 'uploading', progress: 0.3 }]);
  });

  it('retries an upload that has stalled', async () => {
    suspendNextUpload();
    await enqueueFile(device, event.id);

    await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

    expect(listServerFileNames()).toEqual(['Contract.pdf']);
  });

  it('aborts a cancelled upload, and does not resume it after a restart', async () => {
    const transfer = suspendNextUpload();
    await enqueueFile(device, event.id);

    await device.workspace.uploadQueue.cancelUpload(listUploads()[0]);
    expect(transfer.request.signal.aborted).toBe(true);
    await device.restart();
    await runPendingTasks();

    expect(listUploads()).toMatchObject([{ status: 'cancelled' }]);
    expect(listServerFileNames()).toEqual([]);
  });

  it("keeps a refused file with the server's message", async () => {
    interceptRouteOnce(server, UPLOAD_ROUTE, () => {
      throw new Refusal(400, 'INVALID_INPUT', 'File name: Use 200 characters or fewer.');
    });

    await enqueueFile(device, event.id);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listUploads()).toMatchObject([
      { status: 'failed', errorMessage: 'File name: Use 200 characters or fewer.' },
    ]);
  });

  it('uploads later files while an earlier one keeps failing', async () => {
    interceptRoute(server, UPLOAD_ROUTE, (request, handler) => {
      if (request.body.get('fileName') === 'Rider.pdf') return handler(request);
      throw new Refusal(507, 'STORAGE_FULL', "The server's storage is full.");
    });

    await enqueueFile(device, event.id, { fileName: 'Contract.pdf' });
    await enqueueFile(device, event.id, { fileName: 'Rider.pdf' });

    expect(listServerFileNames()).toEqual(['Rider.pdf']);
  });

  it('keeps a file whose event a colleague deleted', async () => {
    server.database.setRecord(TEST_ORG_ID, 'event', event.id, null);
    await device.sync();

    await enqueueFile(device, event.id);

    expect(listUploads()).toMatchObject([
      { status: 'failed', errorMessage: 'Its event was deleted.' },
    ]);
  });

  it('marks a cancelled upload as failed when its event is deleted', async () => {
    suspendNextUpload();
    await enqueueFile(device, event.id);
    await device.workspace.uploadQueue.cancelUpload(listUploads()[0]);

    server.database.setRecord(TEST_ORG_ID, 'event', event.id, null);
    await device.sync();
    await runPendingTasks();

    expect(listUploads()).toMatchObject([
      { status: 'failed', errorMessage: 'Its event was deleted.' },
    ]);
  });

  it('uploads after the next sign-in when the token has expired', async () => {
    server.database.accountsByToken.clear();
    await enqueueFile(device, event.id);
    expect(device.session.status).toBe('signedOut');

    await device.signIn(server.database.createSession(server.owner));
    await runPendingTasks();

    expect(listServerFileNames()).toEqual(['Contract.pdf']);
  });

  it('lists a file whose stored entry is corrupt as failed', async () => {
    await setOnline({ server, device }, false);
    await enqueueFile(device, event.id);
    const [{ id }] = listUploads();
    await device.workspace.storage.write([[`uploads-v1/${id}`, '{"fileN']]);

    await device.restart();

    expect(listUploads()).toMatchObject([{ id, status: 'failed' }]);
  });

  it("rejects with a StorageError when the phone's storage is full", async () => {
    device.storage.isFull = true;

    await expect(enqueueFile(device, event.id)).rejects.toBeInstanceOf(StorageError);
  });
});
