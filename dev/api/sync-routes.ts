import type {
  Mutation,
  MutationResult,
  PullResponse,
  PushResponse,
} from '@/services/api/generated';
import { memoiseByObject } from '@/utils/collections';
import type { InMemoryDatabase } from './in-memory-database';
import { Refusal, requireMember, type RouteRequest, type Routes } from './route';

const PAGE_SIZE = 2_000;

const getStoredResults = memoiseByObject(
  (_database: InMemoryDatabase) => new Map<string, MutationResult>(),
);

function applyMutation(request: RouteRequest, mutation: Mutation): MutationResult {
  const { userId, orgId } = requireMember(request);
  const { id: mutationId, entityType, entityId, operation, values, updatedAt } = mutation;
  const storedRecord = request.database.findRecord(orgId, entityType, entityId);

  if (operation === 'create' && storedRecord) {
    return { mutationId, statusCode: 409, code: 'ID_IN_USE', message: 'This was already created.' };
  }
  if (operation === 'update' && !storedRecord) {
    const message = 'This was deleted before your change arrived.';
    return { mutationId, statusCode: 404, code: 'RECORD_DELETED', message };
  }
  const record = { id: entityId, orgId, createdBy: userId, ...storedRecord, ...values, updatedAt };
  request.database.setRecord(orgId, entityType, entityId, operation === 'delete' ? null : record);
  return { mutationId, statusCode: 200 };
}

export const syncRoutes: Routes = {
  'POST /sync/push': (request: RouteRequest<{ mutations: Mutation[] }>): PushResponse => {
    requireMember(request);
    const storedResults = getStoredResults(request.database);
    const results = request.body.mutations.map((mutation) => {
      const result = storedResults.get(mutation.id) ?? applyMutation(request, mutation);
      storedResults.set(mutation.id, result);
      return result;
    });
    return { results };
  },

  'GET /sync/pull': (request: RouteRequest): PullResponse => {
    const { database, query } = request;
    const { orgId } = requireMember(request);
    const [epoch = database.epoch, revision = 0] = query.get('cursor')?.split('.') ?? [];
    if (epoch !== database.epoch) {
      throw new Refusal(409, 'CURSOR_INVALID', 'Cuebook needs to download your records again.');
    }
    const changes = database.listChanges(orgId, Number(revision));
    const page = changes.slice(0, PAGE_SIZE);
    return {
      changes: page,
      cursor: `${epoch}.${page.at(-1)?.revision ?? revision}`,
      hasMore: changes.length > PAGE_SIZE,
    };
  },
};
