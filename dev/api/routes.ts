import { accountRoutes } from './account-routes';
import { activityRoutes } from './activity-routes';
import type { Routes } from './route';
import { syncRoutes } from './sync-routes';

export const ROUTES: Routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...syncRoutes,
};
