import { Injectable } from '@nestjs/common';
import type { QueryExecutor } from '../database/database.js';
import type { Author } from '../revisions/write-context.js';
import { activities, type Activity, type NewActivity } from './activities.table.js';
import { mergeBulkCreates } from './merge-bulk-creates.js';

@Injectable()
export class ActivitiesService {
  async insertActivities(
    transaction: QueryExecutor,
    { orgId, userId }: Author,
    newActivities: NewActivity[],
  ): Promise<Activity[]> {
    if (newActivities.length === 0) return [];
    return transaction
      .insert(activities)
      .values(
        mergeBulkCreates(newActivities).map((activity) => ({
          orgId,
          actorId: userId,
          ...activity,
        })),
      )
      .returning();
  }
}
