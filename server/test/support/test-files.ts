import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Sends a multipart upload, and returns the pending request. */
export function uploadFile(user, eventId, { content = 'Signed by both parties', ...fields } = {}) {
  return user.http
    .post(`/events/${eventId}/attachments`)
    .field({ id: randomUUID(), fileName: 'Contract.pdf', type: 'contract', ...fields })
    .attach('file', Buffer.from(content), 'upload');
}

/** Uploads a file that must be accepted, and returns the attachment. */
export async function createAttachment(user, eventId, fields = {}) {
  const response = await uploadFile(user, eventId, fields).expect(201);
  return response.body;
}

/** Lists a subdirectory of the storage directory. One that does not exist is empty. */
export function listStorageDirectory(server, directoryName) {
  return readdir(path.join(server.config.storageDirectory, directoryName)).catch(() => []);
}
