import type { CalendarFeedLink, CalendarFeedStatus, ImportPreview } from '@/services/api/generated';
import { requireMember, requireOwner, type RouteRequest, type Routes } from './route';

export const EMPTY_IMPORT_PREVIEW: ImportPreview = {
  columnMapping: {},
  records: [],
  validationErrors: [],
  clientUpdates: [],
  duplicateCount: 0,
  ambiguousDate: null,
  missingFields: [],
  columns: [],
  fields: [],
  sheetNames: [],
  sheetName: null,
};

/** Files are neither parsed nor written here. A test replaces a route to choose its reply. */
export const importExportRoutes: Routes = {
  'POST /imports/preview': (request: RouteRequest<FormData>): ImportPreview => {
    requireMember(request);
    return EMPTY_IMPORT_PREVIEW;
  },

  'GET /exports/workbook': (request: RouteRequest): Blob => {
    requireOwner(request);
    return new Blob([]);
  },

  'GET /me/calendar-feed': (request: RouteRequest): CalendarFeedStatus => {
    const feed = request.database.calendarFeedsByUserId.get(requireMember(request).userId);
    return { createdAt: feed?.createdAt ?? null };
  },

  'POST /me/calendar-feed': (request: RouteRequest): CalendarFeedLink => {
    const url = `https://localhost/calendar/${crypto.randomUUID()}.ics`;
    const feed = { url, createdAt: new Date().toISOString() };
    request.database.calendarFeedsByUserId.set(requireMember(request).userId, feed);
    return feed;
  },

  'DELETE /me/calendar-feed': (request: RouteRequest): void => {
    request.database.calendarFeedsByUserId.delete(requireMember(request).userId);
  },
};
