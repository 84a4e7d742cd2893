import type { MissedNotification } from '@/services/api/generated';
import { requireMember, type RouteRequest, type Routes } from './route';

export const notificationRoutes: Routes = {
  'POST /device-tokens': (request: RouteRequest): void => {
    requireMember(request);
  },

  'GET /notifications/missed': (request: RouteRequest): MissedNotification => {
    requireMember(request);
    return { payload: null };
  },
};
