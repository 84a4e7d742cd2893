import { Injectable, Logger } from '@nestjs/common';
import { and, DrizzleQueryError, eq } from 'drizzle-orm';
import type { Member } from '../auth/caller.js';
import { isOneOfIds } from '../database/conditions.js';
import { getDataError, isUniqueViolation } from '../database/database-errors.js';
import { ApiError, type ErrorBody } from '../http/api-error.js';
import { parseInput } from '../http/validation.js';
import { runInSavepoint, type WriteContext } from '../revisions/write-context.js';
import { WriteTransactionService } from '../revisions/write-transaction.service.js';
import { mutationResults } from './mutation-results.table.js';
import { MutationService } from './mutation.service.js';
import { mutationSchema, type MutationResult, type PushRequest } from './sync.schemas.js';

const UNEXPECTED_FAILURE: ErrorBody = {
  statusCode: 400,
  code: 'MUTATION_FAILED',
  message: "Something went wrong on our side, so this wasn't saved.",
  details: 'Unhandled exception while applying the mutation; see the server log',
};

/** Returns the refusal for a failure that a retry would repeat, and rethrows any other. */
function convertToRefusal(error: unknown): ErrorBody {
  if (error instanceof ApiError) return error.body;
  if (!(error instanceof DrizzleQueryError)) {
    // A defect in a feature's service. A 500 would block the device's later mutations for good.
    new Logger(PushService.name).error(error);
    return UNEXPECTED_FAILURE;
  }
  const dataError = getDataError(error);
  if (!dataError) throw error;
  const details = `SQLSTATE ${dataError.code}: ${dataError.constraint ?? dataError.message}`;
  return isUniqueViolation(error)
    ? { statusCode: 409, code: 'DUPLICATE', message: 'This already exists.', details }
    : { statusCode: 400, code: 'INVALID_INPUT', message: "These values can't be saved.", details };
}

/** Converts a device's timestamp to the server's clock, within the Unix epoch and `receivedAt`. */
function correctClockSkew(updatedAt: string, sentAt: string, receivedAt: Date): Date {
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(updatedAt));
  return new Date(Math.max(0, receivedAt.getTime() - ageMs));
}

@Injectable()
export class PushService {
  constructor(
    private readonly writeTransactions: WriteTransactionService,
    private readonly mutations: MutationService,
  ) {}

  /** Applies each mutation at most once. Its result commits with its effects. */
  async pushMutations(
    member: Member,
    { sentAt, mutations }: PushRequest,
  ): Promise<MutationResult[]> {
    if (mutations.length === 0) return [];
    const receivedAt = new Date();

    return this.writeTransactions.run(member, async (context) => {
      const mutationIds = mutations.map((mutation) => mutation.id);
      const refusalsById = await this.findStoredResults(context, member.userId, mutationIds);
      const newResults: (typeof mutationResults.$inferInsert)[] = [];

      for (const input of mutations) {
        if (refusalsById.has(input.id)) continue;
        const refusal = await runInSavepoint(context, async (savepointContext) => {
          const mutation = parseInput(mutationSchema, input);
          const editedAt = correctClockSkew(mutation.updatedAt, sentAt, receivedAt);
          await this.mutations.applyMutation(savepointContext, mutation, editedAt);
        }).then(() => null, convertToRefusal);
        refusalsById.set(input.id, refusal);
        newResults.push({ userId: member.userId, mutationId: input.id, refusal });
      }

      if (newResults.length > 0) {
        await context.transaction.insert(mutationResults).values(newResults);
      }
      return mutationIds.map((mutationId) => ({
        mutationId,
        ...(refusalsById.get(mutationId) ?? { statusCode: 200 }),
      }));
    });
  }

  private async findStoredResults(context: WriteContext, userId: string, mutationIds: string[]) {
    const rows = await context.transaction
      .select()
      .from(mutationResults)
      .where(
        and(
          eq(mutationResults.userId, userId),
          isOneOfIds(mutationResults.mutationId, mutationIds),
        ),
      );
    return new Map(rows.map((row) => [row.mutationId, row.refusal]));
  }
}
