import { randomUUID } from 'node:crypto';
import { getStoredFiles } from '@dev/api/file-routes';
import { createTestRecord, TEST_ORG_ID } from './factories';

/** Stores an attachment and its bytes on the in-memory server, as a colleague's upload would. */
export function storeTestAttachment(server, { content = 'Signed', ...values }) {
  const attachment = createTestRecord({
    fileName: 'Contract.pdf',
    type: 'contract',
    sharedWithClient: false,
    sizeBytes: content.length,
    storageKey: randomUUID(),
    uploadedBy: randomUUID(),
    uploadedAt: '2027-01-01T00:00:00.000Z',
    ...values,
  });
  getStoredFiles(server.database).set(attachment.id, new Blob([content]));
  server.database.setRecord(TEST_ORG_ID, 'attachment', attachment.id, attachment);
  return attachment;
}
