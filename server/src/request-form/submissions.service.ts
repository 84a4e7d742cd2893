import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { requests } from '../requests/requests.table.js';
import { RevisionsService } from '../revisions/revisions.service.js';
import type { WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import type { Submission } from './submission.schemas.js';

/** A page without scripts cannot disable its button, so a double click posts twice. */
async function isRecentDuplicate({ transaction, orgId }: WriteContext, submission: Submission) {
  const duplicateCount = await transaction.$count(
    requests,
    and(
      eq(requests.orgId, orgId),
      gt(requests.receivedAt, sql`now() - interval '10 minutes'`),
      eq(requests.contactName, submission.contactName),
      eq(requests.eventType, submission.eventType),
      eq(requests.message, submission.message),
      sql`${requests.phone} is not distinct from ${submission.phone}`,
      sql`${requests.email} is not distinct from ${submission.email}`,
      sql`${requests.wishedDate} is not distinct from ${submission.wishedDate}`,
    ),
  );
  return duplicateCount > 0;
}

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly revisions: RevisionsService,
    private readonly writeTransactions: WriteTransactionService,
  ) {}

  createRequest(orgId: string, submission: Submission): Promise<void> {
    return this.writeTransactions.run({ orgId, userId: null }, async (context) => {
      if (await isRecentDuplicate(context, submission)) return;

      const id = randomUUID();
      await context.transaction
        .insert(requests)
        .values({ ...submission, id, orgId, status: 'new', updatedAt: new Date() });
      await this.revisions.markChanged(context, 'request', id);
      context.activities.push({
        action: 'create',
        entityType: 'request',
        entityId: id,
        entityLabel: submission.contactName,
      });
    });
  }
}
