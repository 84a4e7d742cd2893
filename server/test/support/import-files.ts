import writeXlsxFile from 'write-excel-file/node';
import { createMutation } from './test-user.js';

/** Sends `file`, a string or a buffer, and returns the pending request. */
export function requestPreview(user, entityType, file, fields = {}) {
  return user.http
    .post('/imports/preview')
    .field({ entityType, ...fields })
    .attach('file', Buffer.from(file), 'import');
}

export async function previewFile(user, entityType, file, fields = {}) {
  const response = await requestPreview(user, entityType, file, fields).expect(200);
  return response.body;
}

/** Returns the values of the `entityType` records of a file that must have no error. */
export async function previewValues(user, entityType, file, fields = {}) {
  const { records, validationErrors } = await previewFile(user, entityType, file, fields);
  expect(validationErrors).toEqual([]);
  return records.filter((record) => record.entityType === entityType).map(({ values }) => values);
}

/** Previews a file and pushes its records, as the app does. */
export async function importFile(user, entityType, file) {
  const { records, validationErrors } = await previewFile(user, entityType, file);
  expect(validationErrors).toEqual([]);
  const results = await user.pushMutations(
    records.map(({ entityType, entityId, values }) =>
      createMutation({ entityType, entityId, operation: 'create', values }),
    ),
  );
  expect(results.filter((result) => result.statusCode !== 200)).toEqual([]);
}

export function createWorkbookFile(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(sheets).toBuffer();
}

export function encodeUtf16(text) {
  return Buffer.from(`\uFEFF${text}`, 'utf16le');
}
