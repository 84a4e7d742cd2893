import type { NewActivity } from '../activities/activities.table.js';
import type { QueryExecutor } from '../database/database.js';

export interface Author {
  orgId: string;
  /** Null when a visitor of a public page causes the write. */
  userId: string | null;
}

/** The state of one transaction that holds its organisation's row lock. */
export interface WriteContext extends Author {
  transaction: QueryExecutor;
  /** Entries that are inserted when the transaction commits. */
  activities: NewActivity[];
  /** Side effects that run after the commit. A failure is logged and does not fail the write. */
  afterCommitTasks: (() => Promise<void>)[];
}

export function createWriteContext(transaction: QueryExecutor, author: Author): WriteContext {
  return {
    orgId: author.orgId,
    userId: author.userId,
    transaction,
    activities: [],
    afterCommitTasks: [],
  };
}

/** Runs `work` so that its failure rolls back only its own statements, activities and tasks. */
export async function runInSavepoint(
  context: WriteContext,
  work: (context: WriteContext) => Promise<void>,
): Promise<void> {
  const { activities, afterCommitTasks } = await context.transaction.transaction(
    async (savepoint) => {
      const savepointContext = createWriteContext(savepoint, context);
      await work(savepointContext);
      return savepointContext;
    },
  );
  context.activities.push(...activities);
  context.afterCommitTasks.push(...afterCommitTasks);
}
