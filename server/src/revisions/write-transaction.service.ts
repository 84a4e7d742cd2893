import { Injectable, Logger } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ActivitiesService } from '../activities/activities.service.js';
import { removeQueryParameters } from '../database/database-errors.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { organisations } from '../organisations/organisations.table.js';
import { createWriteContext, type Author, type WriteContext } from './write-context.js';

/** The only way to write an existing organisation's synced records. */
@Injectable()
export class WriteTransactionService {
  private readonly logger = new Logger(WriteTransactionService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly activities: ActivitiesService,
    private readonly notifications: NotificationsService,
  ) {}

  async run<Result>(
    author: Author,
    work: (context: WriteContext) => Promise<Result>,
  ): Promise<Result> {
    const { result, activities, afterCommitTasks } = await this.database.transaction(
      async (transaction) => {
        // Lock the organisation row so that its revisions commit in order.
        const [organisation] = await transaction
          .select({ id: organisations.id })
          .from(organisations)
          .where(eq(organisations.id, author.orgId))
          .for('no key update');
        if (!organisation) throw createNotFoundError('orgId', author.orgId);

        const context = createWriteContext(transaction, author);
        const result = await work(context);
        const activities = await this.activities.insertActivities(
          transaction,
          author,
          context.activities,
        );
        return { result, activities, afterCommitTasks: context.afterCommitTasks };
      },
    );

    this.notifications.broadcastCommit(author.orgId, activities);
    for (const task of afterCommitTasks) {
      await task().catch((error: unknown) => this.logger.error(removeQueryParameters(error)));
    }
    return result;
  }
}
