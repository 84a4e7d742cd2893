import { json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { ErrorBody } from '../http/api-error.js';
import { users } from '../users/users.table.js';

export const mutationResults = pgTable(
  'mutation_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid().notNull(),
    /** Null if applied. The type is json because a refusal can quote input that jsonb rejects. */
    refusal: json().$type<ErrorBody>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
