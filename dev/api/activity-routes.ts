import type { ActivityPage, ReadReceipt } from '@/services/api/generated';
import { requireMember, type RouteRequest, type Routes } from './route';

const PAGE_SIZE = 30;

function listEntries(request: RouteRequest) {
  const { orgId } = requireMember(request);
  return request.database.activities.filter((entry) => entry.orgId === orgId);
}

export const activityRoutes: Routes = {
  'GET /activities': (request: RouteRequest): ActivityPage => {
    const entries = listEntries(request);
    const cursor = Number(request.query.get('cursor') ?? Infinity);
    const olderEntries = entries.filter((entry) => entry.sequence < cursor).reverse();
    const page = olderEntries.slice(0, PAGE_SIZE);
    return {
      activities: page,
      unreadCount: entries.filter((entry) => entry.isUnread).length,
      nextCursor: olderEntries.length > PAGE_SIZE ? `${page.at(-1)?.sequence}` : null,
    };
  },

  'POST /activities/read': (request: RouteRequest<ReadReceipt>): void => {
    for (const entry of listEntries(request)) {
      if (entry.sequence <= request.body.sequence) entry.isUnread = false;
    }
  },
};
