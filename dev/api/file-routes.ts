import type { AttachmentRecord, ShareCredentials, SharePageRecord } from '@/services/api/generated';
import { memoiseByObject } from '@/utils/collections';
import type { InMemoryDatabase } from './in-memory-database';
import { Refusal, requireMember, type RouteRequest, type Routes } from './route';

/** File contents by attachment id. */
export const getStoredFiles = memoiseByObject(
  (_database: InMemoryDatabase) => new Map<string, Blob>(),
);

function createNotFoundRefusal(): Refusal {
  return new Refusal(404, 'NOT_FOUND', "We couldn't find that. It may have been deleted.");
}

function requireEvent(request: RouteRequest) {
  const member = requireMember(request);
  const { eventId = '' } = request.params;
  if (!request.database.findRecord(member.orgId, 'event', eventId)) throw createNotFoundRefusal();
  return { ...member, eventId };
}

function findActivePage(request: RouteRequest) {
  const { orgId, eventId } = requireEvent(request);
  const pages = request.database.listRecords(orgId, 'sharePage') as SharePageRecord[];
  return pages.find((page) => page.eventId === eventId && page.active);
}

function storePage({ database }: RouteRequest, page: SharePageRecord): ShareCredentials {
  database.setRecord(page.orgId, 'sharePage', page.id, page);
  return { url: page.url, pin: String(100_000 + database.latestRevision) };
}

export const fileRoutes: Routes = {
  'POST /events/:eventId/attachments': (request: RouteRequest<FormData>): AttachmentRecord => {
    const { userId, orgId, eventId } = requireEvent(request);
    const { body, database } = request;
    const file = body.get('file') as Blob;
    const now = new Date().toISOString();
    const attachment: AttachmentRecord = {
      id: String(body.get('id')),
      orgId,
      eventId,
      fileName: String(body.get('fileName')),
      type: body.get('type') as AttachmentRecord['type'],
      sharedWithClient: body.get('sharedWithClient') === 'true',
      storageKey: crypto.randomUUID(),
      sizeBytes: file.size,
      uploadedBy: userId,
      uploadedAt: now,
      updatedAt: now,
    };
    getStoredFiles(database).set(attachment.id, file);
    database.setRecord(orgId, 'attachment', attachment.id, attachment);
    return attachment;
  },

  'GET /attachments/:id/content': (request: RouteRequest): Blob => {
    requireMember(request);
    const file = getStoredFiles(request.database).get(request.params.id ?? '');
    if (!file) throw createNotFoundRefusal();
    return file;
  },

  'POST /events/:eventId/share-page': (request: RouteRequest): ShareCredentials => {
    if (findActivePage(request)) {
      throw new Refusal(409, 'SHARE_PAGE_EXISTS', 'This event already has a share page.');
    }
    const { orgId, eventId } = requireEvent(request);
    const token = crypto.randomUUID().replaceAll('-', '');
    const now = new Date().toISOString();
    return storePage(request, {
      id: crypto.randomUUID(),
      orgId,
      eventId,
      token,
      url: `http://localhost/share/${token}`,
      active: true,
      lockedUntil: null,
      createdAt: now,
      updatedAt: now,
    });
  },

  'POST /events/:eventId/share-page/pin': (request: RouteRequest): ShareCredentials => {
    const page = findActivePage(request);
    if (!page) throw createNotFoundRefusal();
    return storePage(request, { ...page, lockedUntil: null });
  },

  'DELETE /events/:eventId/share-page': (request: RouteRequest): void => {
    const page = findActivePage(request);
    if (page) storePage(request, { ...page, active: false });
  },
};
