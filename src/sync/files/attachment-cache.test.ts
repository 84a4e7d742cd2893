import { createTestEvent, TEST_ORG_ID } from '@test/factories';
import { storeTestAttachment } from '@test/file-factories';
import { createSyncedDevice, enqueueFile, runPendingTasks, setOnline } from '@test/sync-fixture';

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

async function readAttachment(attachmentId) {
  const uri = await device.workspace.attachmentCache.getFileUri(attachmentId);
  return (await device.services.fileStore.readBlob(uri)).text();
}

describe('attachment cache', () => {
  async function pullAttachmentOn(date) {
    server.database.setRecord(TEST_ORG_ID, 'event', event.id, { ...event, date });
    const attachment = storeTestAttachment(server, { eventId: event.id, content: 'Signed' });
    await device.sync();
    await runPendingTasks();
    return attachment;
  }

  it.each([
    ['2027-06-07', false],
    ['2027-06-09', true],
    ['2027-06-16', true],
    ['2027-06-17', false],
  ])('on 9 June, for an event on %s, prefetches: %s', async (date, isPrefetched) => {
    const { id } = await pullAttachmentOn(date);

    expect(device.state.files.downloadedIds.includes(id)).toBe(isPrefetched);
  });

  it('opens a file offline after a restart once it has been opened', async () => {
    const { id } = await pullAttachmentOn('2027-09-04');
    await readAttachment(id);

    await setOnline({ server, device }, false);
    await device.restart();
    await runPendingTasks();

    expect(await readAttachment(id)).toBe('Signed');
  });

  it('opens a file offline that this phone uploaded', async () => {
    await enqueueFile(device, event.id, { content: 'Signed' });

    await setOnline({ server, device }, false);

    expect(await readAttachment(server.listRecords('attachment')[0].id)).toBe('Signed');
  });

  it('does not prefetch a file that this phone has just uploaded', async () => {
    server.database.setRecord(TEST_ORG_ID, 'event', event.id, { ...event, date: '2027-06-12' });
    await device.sync();
    const download = jest.spyOn(device.services.fileTransfer, 'download');

    await enqueueFile(device, event.id);

    expect(device.state.files.downloadedIds).toHaveLength(1);
    expect(download).not.toHaveBeenCalled();
  });

  it('removes the bytes of a deleted attachment', async () => {
    const { id } = await pullAttachmentOn('2027-06-12');

    server.database.setRecord(TEST_ORG_ID, 'attachment', id, null);
    await device.sync();
    await runPendingTasks();

    expect(await device.services.fileStore.listFileNames('files')).toEqual([]);
  });

  it('removes every file at sign-out', async () => {
    await pullAttachmentOn('2027-06-12');
    await setOnline({ server, device }, false);
    await enqueueFile(device, event.id);

    await device.sessionManager.signOut();

    expect(await device.services.fileStore.listFileNames('files')).toEqual([]);
  });
});
