import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parse as parseContentDisposition } from 'content-disposition';
import { MAX_FILE_BYTES } from '../src/attachments/attachments.schemas.js';
import { createAttachment, listStorageDirectory, uploadFile } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner, TEST_PASSWORD } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
});

const listStoredFiles = () => listStorageDirectory(server, owner.orgId);
const listIncomingFiles = () => listStorageDirectory(server, 'incoming');

function downloadFile(user, attachmentId) {
  return user.http.get(`/attachments/${attachmentId}/content`).responseType('blob');
}

describe('uploading', () => {
  it('sends the attachment to devices, not shared by default', async () => {
    const { id } = await createAttachment(owner, eventId, { type: 'rider', content: '12345' });

    expect(await owner.findRecord('attachment', id)).toMatchObject({
      eventId,
      type: 'rider',
      sizeBytes: 5,
      sharedWithClient: false,
      uploadedBy: owner.id,
    });
  });

  it('writes an Activity entry', async () => {
    await createAttachment(owner, eventId, { fileName: 'Rider.pdf' });

    const { body } = await owner.http.get('/activities');
    expect(body.activities[0]).toMatchObject({
      entityLabel: 'Rider.pdf',
      description: 'uploaded this file',
    });
  });

  it('stores a repeated upload once', async () => {
    const id = randomUUID();

    const [first, second] = await Promise.all([
      createAttachment(owner, eventId, { id }),
      createAttachment(owner, eventId, { id }),
    ]);

    expect(second).toEqual(first);
    expect(await listStoredFiles()).toHaveLength(1);
  });

  it('does not restore a deleted file when its upload is repeated', async () => {
    const { id } = await createAttachment(owner, eventId);
    await owner.deleteRecord('attachment', id);

    const response = await uploadFile(owner, eventId, { id });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'ID_IN_USE' });
  });

  it('accepts a file of exactly 25 MiB', async () => {
    const content = Buffer.alloc(MAX_FILE_BYTES);

    expect(await createAttachment(owner, eventId, { content })).toMatchObject({
      sizeBytes: 26_214_400,
    });
  });

  it('refuses a file of 25 MiB and 1 byte with 413', async () => {
    const response = await uploadFile(owner, eventId, {
      content: Buffer.alloc(MAX_FILE_BYTES + 1),
    });

    expect(response.body).toMatchObject({ statusCode: 413, code: 'FILE_TOO_LARGE' });
    expect(await listIncomingFiles()).toEqual([]);
  });

  it('refuses a request without a file', async () => {
    const response = await owner.http
      .post(`/events/${eventId}/attachments`)
      .field({ id: randomUUID(), fileName: 'Contract.pdf' });

    expect(response.body).toMatchObject({ statusCode: 400, details: 'file: Choose a file.' });
  });
});

describe('downloading', () => {
  it('returns the uploaded bytes', async () => {
    const content = Buffer.from([0, 255, 13, 10, 128]);
    const { id } = await createAttachment(owner, eventId, { content });

    expect((await downloadFile(owner, id)).body).toEqual(content);
  });

  it.each(['Contrat été.pdf', '"Quotes"; 100%.pdf', 'Rider 12/06.pdf', '婚礼.pdf'])(
    'keeps the name %s',
    async (fileName) => {
      const { id } = await createAttachment(owner, eventId, { fileName });

      const { headers } = await downloadFile(owner, id);

      expect(parseContentDisposition(headers['content-disposition']).parameters).toMatchObject({
        filename: fileName,
      });
    },
  );

  it.each([
    ['Contract.PDF', 'inline', 'application/pdf'],
    ['Stage.jpg', 'inline', 'image/jpeg'],
    ['Page.html', 'attachment', 'application/octet-stream'],
    ['Logo.svg', 'attachment', 'application/octet-stream'],
  ])('serves %s with the disposition %s and the type %s', async (fileName, disposition, type) => {
    const { id } = await createAttachment(owner, eventId, { fileName });

    expect((await downloadFile(owner, id)).headers).toMatchObject({
      'content-disposition': expect.stringMatching(`^${disposition};`),
      'content-type': type,
      'x-content-type-options': 'nosniff',
    });
  });

  it('does not disclose the storage path of a file whose bytes are missing', async () => {
    const { id, storageKey } = await createAttachment(owner, eventId);
    await rm(path.join(server.config.storageDirectory, storageKey));

    const response = await owner.http.get(`/attachments/${id}/content`).expect(500);

    expect(response.text).not.toContain(storageKey);
  });

  it("answers 404 for another organisation's file", async () => {
    const { id } = await createAttachment(owner, eventId);

    expect((await downloadFile(await createOwner(server), id)).status).toBe(404);
  });
});

describe('changing and deleting', () => {
  it('renames a file through a mutation', async () => {
    const { id } = await createAttachment(owner, eventId);

    await owner.updateRecord('attachment', id, { fileName: 'Signed.pdf' });

    expect(await owner.findRecord('attachment', id)).toMatchObject({ fileName: 'Signed.pdf' });
  });

  it('refuses a mutation of storageKey', async () => {
    const { id } = await createAttachment(owner, eventId);

    const result = await owner.updateRecord('attachment', id, { storageKey: 'other' });

    expect(result.statusCode).toBe(400);
  });

  it.each([
    ['the attachment', (id) => owner.deleteRecord('attachment', id)],
    ['its event', () => owner.deleteRecord('event', eventId)],
    [
      'its organisation',
      () => owner.http.delete('/organisations/current').send({ password: TEST_PASSWORD }),
    ],
  ])('removes the bytes when %s is deleted', async (_name, deleteRecord) => {
    const { id } = await createAttachment(owner, eventId);
    expect(await listStoredFiles()).toHaveLength(1);

    await deleteRecord(id);

    expect(await listStoredFiles()).toEqual([]);
  });
});
