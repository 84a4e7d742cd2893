import { accountRoutes } from './account-routes';
import { activityRoutes } from './activity-routes';
import { fileRoutes } from './file-routes';
import { importExportRoutes } from './import-export-routes';
import { musicRoutes } from './music-routes';
import { notificationRoutes } from './notification-routes';
import { organisationRoutes } from './organisation-routes';
import { placeRoutes } from './place-routes';
import { requestFormRoutes } from './request-form-routes';
import type { Routes } from './route';
import { syncRoutes } from './sync-routes';

export const ROUTES: Routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...musicRoutes,
  ...requestFormRoutes,
  ...importExportRoutes,
  ...organisationRoutes,
  ...placeRoutes,
  ...fileRoutes,
  ...notificationRoutes,
  ...syncRoutes,
};
