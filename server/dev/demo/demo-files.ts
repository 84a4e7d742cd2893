import { randomUUID } from 'node:crypto';
import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { UploadFields } from '../../src/attachments/attachments.schemas.js';
import { UploadsService } from '../../src/attachments/uploads.service.js';
import { resolvePackagePath } from '../../src/config/package-path.js';
import { FileStorageService } from '../../src/storage/file-storage.service.js';
import type { DemoContext } from './demo-context.js';
import type { DemoEventIds } from './demo-events.js';

async function uploadDemoFile(
  { application, owner }: DemoContext,
  eventId: string,
  sourceFileName: string,
  fields: Omit<UploadFields, 'id'>,
): Promise<void> {
  const id = randomUUID();
  const incomingPath = path.join(application.get(FileStorageService).incomingDirectory, id);
  await copyFile(resolvePackagePath('dev', 'demo', 'files', sourceFileName), incomingPath);
  const file = { path: incomingPath, size: (await stat(incomingPath)).size };
  await application.get(UploadsService).createAttachment(owner, eventId, { ...fields, id }, file);
}

export async function seedDemoFiles(context: DemoContext, eventIds: DemoEventIds): Promise<void> {
  await uploadDemoFile(context, eventIds.martinWedding, 'contract.pdf', {
    fileName: 'Contract.pdf',
    type: 'contract',
    sharedWithClient: 'true',
  });
  await uploadDemoFile(context, eventIds.martinWedding, 'rider.pdf', {
    fileName: 'Technical rider.pdf',
    type: 'rider',
    sharedWithClient: 'true',
  });
  await uploadDemoFile(context, eventIds.martinWedding, 'floor-plan.pdf', {
    fileName: 'Orangery floor plan.pdf',
    type: 'other',
    sharedWithClient: 'false',
  });
}
