import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { isOneOfIds } from '../database/conditions.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { MembershipLifecycle } from '../memberships/membership-lifecycle.js';
import type { WritableEntity } from '../revisions/synced-entity.js';
import type { WriteContext } from '../revisions/write-context.js';
import { FileStorageService } from '../storage/file-storage.service.js';
import { attachmentValuesSchema, type AttachmentValues } from './attachments.schemas.js';
import { attachments, type Attachment } from './attachments.table.js';

@Injectable()
export class AttachmentsService implements WritableEntity<AttachmentValues>, OnModuleInit {
  readonly entityType = 'attachment';
  readonly table = attachments;
  readonly valuesSchema = attachmentValuesSchema;
  readonly operations = ['update', 'delete'] as const;
  readonly references = [{ field: 'eventId', entityType: 'event', onDelete: 'cascade' }] as const;

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly storage: FileStorageService,
    private readonly membershipLifecycle: MembershipLifecycle,
  ) {}

  onModuleInit(): void {
    this.membershipLifecycle.addListener({
      onOrganisationDeleting: ({ orgId, afterCommitTasks }) => {
        afterCommitTasks.push(() => this.storage.deleteOrganisationFiles(orgId));
      },
    });
  }

  getLabel(attachment: AttachmentValues): string {
    return attachment.fileName;
  }

  async getAttachment(orgId: string, id: string): Promise<Attachment> {
    const [attachment] = await this.database
      .select()
      .from(attachments)
      .where(and(eq(attachments.id, id), eq(attachments.orgId, orgId)));
    if (!attachment) throw createNotFoundError('id', id);
    return attachment;
  }

  /** Removes the bytes after the commit, so that a delete that rolls back loses nothing. */
  async prepareDelete(context: WriteContext, ids: string[]): Promise<void> {
    const rows = await context.transaction
      .select({ storageKey: attachments.storageKey })
      .from(attachments)
      .where(isOneOfIds(attachments.id, ids));
    context.afterCommitTasks.push(
      ...rows.map((row) => () => this.storage.deleteFile(row.storageKey)),
    );
  }
}
