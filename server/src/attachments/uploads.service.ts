import { Injectable, Logger } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { removeQueryParameters } from '../database/database-errors.js';
import { getSingleRow } from '../database/database.js';
import { assertEventExists } from '../events/assert-event-exists.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { createStorageKey, FileStorageService } from '../storage/file-storage.service.js';
import type { UploadFields } from './attachments.schemas.js';
import { attachments, type Attachment } from './attachments.table.js';

/** A complete file in the storage's incoming directory. */
export interface IncomingFile {
  path: string;
  size: number;
}

@Injectable()
export class UploadsService {
  private readonly logger = new Logger(UploadsService.name);

  constructor(
    private readonly writeTransactions: WriteTransactionService,
    private readonly revisions: RevisionsService,
    private readonly storage: FileStorageService,
  ) {}

  /** Idempotent by `fields.id`: a repeated upload returns the stored attachment. */
  async createAttachment(
    member: Member,
    eventId: string,
    fields: UploadFields,
    file: IncomingFile,
  ): Promise<Attachment> {
    const storageKey = createStorageKey(member.orgId, fields.id);
    try {
      return await this.writeTransactions.run(member, async (context) => {
        await assertEventExists(context, eventId);
        const storedAttachment = await this.findStoredAttachment(context, eventId, fields.id);
        if (storedAttachment) return storedAttachment;

        // The bytes are stored before the row commits, so a row always has its file.
        await this.storage.storeIncomingFile(file.path, storageKey);
        const uploadedAt = new Date();
        return this.insertAttachment(context, {
          id: fields.id,
          fileName: fields.fileName,
          type: fields.type,
          orgId: member.orgId,
          eventId,
          sharedWithClient: fields.sharedWithClient === 'true',
          storageKey,
          sizeBytes: file.size,
          uploadedBy: member.userId,
          uploadedAt,
          updatedAt: uploadedAt,
        });
      });
    } catch (error) {
      // A refusal precedes the move into storage.
      if (!(error instanceof ApiError)) {
        await this.deleteUncommittedFile(member, fields.id, storageKey);
      }
      throw error;
    } finally {
      await this.storage.discardIncomingFile(file.path);
    }
  }

  /** A commit can succeed and still throw, so the row is looked up under the organisation's lock. */
  private async deleteUncommittedFile(member: Member, id: string, storageKey: string) {
    try {
      await this.writeTransactions.run(member, async ({ transaction }) => {
        const rowCount = await transaction.$count(attachments, eq(attachments.id, id));
        if (rowCount === 0) await this.storage.deleteFile(storageKey);
      });
    } catch (error) {
      this.logger.warn(removeQueryParameters(error));
    }
  }

  /** Refuses an `id` that was deleted or that belongs elsewhere. */
  private async findStoredAttachment(context: WriteContext, eventId: string, id: string) {
    const [revision] = await this.revisions.findRevisions(context, 'attachment', [id]);
    if (!revision) return undefined;
    if (revision.orgId !== context.orgId) throw createNotFoundError('id', id);

    const [attachment] = await context.transaction
      .select()
      .from(attachments)
      .where(and(eq(attachments.id, id), eq(attachments.eventId, eventId)));
    if (attachment) return attachment;
    throw new ApiError({
      statusCode: 409,
      code: 'ID_IN_USE',
      message: 'This file was already uploaded, and has been deleted since.',
      details: `id ${id} belongs to a deleted attachment or to another event`,
    });
  }

  private async insertAttachment(context: WriteContext, values: Attachment): Promise<Attachment> {
    const attachment = getSingleRow(
      await context.transaction.insert(attachments).values(values).returning(),
    );
    await this.revisions.markChanged(context, 'attachment', attachment.id);
    context.activities.push({
      action: 'create',
      entityType: 'attachment',
      entityId: attachment.id,
      entityLabel: attachment.fileName,
    });
    return attachment;
  }
}
