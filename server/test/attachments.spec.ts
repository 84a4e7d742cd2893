import { randomUUID } from 'node:crypto';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { parse as parseContentDisposition } from 'content-disposition';
import { MAX_FILE_BYTES } from '../src/attachments/attachments.schemas.js';
import { FileStorageService } from '../src/storage/file-storage.service.js';
import { createAttachment, uploadFile } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner, TEST_PASSWORD } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
});

function listDirectory(name) {
  return readdir(path.join(server.config.storageDirectory, name)).catch(() => []);
}

const listStoredFiles = () => listDirectory(owner.orgId);
const listIncomingFiles = () => listDirectory('incoming');

function downloadFile(user, attachmentId) {
  return user.http.get(`/attachments/${attachmentId}/content`).responseType('blob');
}

/** Sends the start of an upload, and leaves the request open. */
function startUpload(contentLength) {
  const request = http.request(`${server.url}/events/${eventId}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': contentLength,
    },
  });
  request.on('error', () => {});
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(Buffer.alloc(100_000));
  return request;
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

  it('refuses an oversized Content-Length before the body arrives', async () => {
    const request = startUpload(100_000_000);

    const response = await new Promise((resolve) => request.on('response', resolve));
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it('refuses a request without a file', async () => {
    const response = await owner.http
      .post(`/events/${eventId}/attachments`)
      .field({ id: randomUUID(), fileName: 'Contract.pdf' });

    expect(response.body).toMatchObject({ statusCode: 400, details: 'file: Choose a file.' });
  });

  it('leaves no file behind when a field is invalid', async () => {
    await uploadFile(owner, eventId, { type: 'invoice' }).expect(400);

    await expect.poll(listIncomingFiles).toEqual([]);
  });

  it("leaves no file behind when the event is another organisation's", async () => {
    await uploadFile(await createOwner(server), eventId).expect(404);

    expect(await listIncomingFiles()).toEqual([]);
  });

  it('leaves no file behind when the upload is interrupted', async () => {
    const request = startUpload(1_000_000);
    await expect.poll(listIncomingFiles, { timeout: 10_000 }).toHaveLength(1);

    request.destroy();

    await expect.poll(listIncomingFiles, { timeout: 10_000 }).toEqual([]);
  });

  it('deletes only the abandoned files of the incoming directory', async () => {
    const storage = server.application.get(FileStorageService);
    const abandonedPath = path.join(storage.incomingDirectory, 'abandoned');
    const activePath = path.join(storage.incomingDirectory, 'active');
    onTestFinished(() => storage.discardIncomingFile(activePath));
    await writeFile(abandonedPath, '');
    await utimes(abandonedPath, new Date('2020-01-01'), new Date('2020-01-01'));
    await writeFile(activePath, '');

    await storage.deleteAbandonedFiles();

    expect(await listIncomingFiles()).toEqual(['active']);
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
