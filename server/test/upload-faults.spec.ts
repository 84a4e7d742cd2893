import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { Logger } from '@nestjs/common';
import { FileStorageService } from '../src/storage/file-storage.service.js';
import { createAttachment, listStorageDirectory, uploadFile } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
});

const listStoredFiles = () => listStorageDirectory(server, owner.orgId);
const listIncomingFiles = () => listStorageDirectory(server, 'incoming');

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

/** The next upload creates its file, and then fails to write to it as on a full file system. */
function failNextFileWrite() {
  const { createWriteStream, open, close } = fs;
  const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const failWrite = (...parameters) => parameters.at(-1)(error);
  vi.spyOn(fs, 'createWriteStream').mockImplementationOnce((filePath) =>
    createWriteStream(filePath, { fs: { open, close, write: failWrite } }),
  );
}

/** The next transaction does its work, rolls back and throws. */
function failNextCommit() {
  const { transaction } = server.database;
  return vi
    .spyOn(server.database, 'transaction')
    .mockImplementationOnce((work: (executor) => Promise<void>) =>
      transaction(async (executor) => {
        await work(executor);
        throw new Error('Connection lost before the commit');
      }),
    );
}

/** The next transaction commits and throws. */
function loseNextCommitReply() {
  const { transaction } = server.database;
  vi.spyOn(server.database, 'transaction').mockImplementationOnce(async (work) => {
    await transaction(work);
    throw new Error('Connection lost after the commit');
  });
}

describe('a refused or interrupted upload', () => {
  it('refuses an oversized Content-Length before the body arrives', async () => {
    const request = startUpload(100_000_000);

    const response = await new Promise((resolve) => request.on('response', resolve));
    request.destroy();

    expect(response.statusCode).toBe(413);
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

describe('a full storage directory', () => {
  const content = Buffer.alloc(1_000_000);

  beforeEach(failNextFileWrite);

  it('answers 507 and names the cause', async () => {
    const response = await uploadFile(owner, eventId, { content }).expect(507);

    expect(response.body).toMatchObject({
      code: 'STORAGE_FULL',
      message: "The server's storage is full. Ask whoever runs it to make room.",
    });
  });

  it('leaves no partial file and no record', async () => {
    await uploadFile(owner, eventId, { content }).expect(507);

    expect(await listIncomingFiles()).toEqual([]);
    expect(await listStoredFiles()).toEqual([]);
    expect(await owner.listRecords('attachment')).toEqual([]);
  });

  it('accepts the same upload once there is space', async () => {
    const id = randomUUID();
    await uploadFile(owner, eventId, { id, content }).expect(507);

    const attachment = await createAttachment(owner, eventId, { id, content });

    expect(attachment).toMatchObject({ id, sizeBytes: content.length });
  });
});

describe('a failed commit', () => {
  beforeEach(() => {
    vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  });

  it('deletes the stored file', async () => {
    failNextCommit();

    await uploadFile(owner, eventId).expect(500);

    expect(await listStoredFiles()).toEqual([]);
  });

  it('keeps the file if only the reply to the commit was lost', async () => {
    const id = randomUUID();
    loseNextCommitReply();

    await uploadFile(owner, eventId, { id }).expect(500);

    await owner.http.get(`/attachments/${id}/content`).expect(200);
  });

  it('stores one file after a retry, if the database stayed unreachable meanwhile', async () => {
    const id = randomUUID();
    failNextCommit().mockRejectedValueOnce(new Error('Connection refused'));
    await uploadFile(owner, eventId, { id }).expect(500);

    await createAttachment(owner, eventId, { id });

    expect(await listStoredFiles()).toHaveLength(1);
  });
});
