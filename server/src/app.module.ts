import { Module, type DynamicModule } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { ActivityFeedModule } from './activities/activity-feed.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CalendarFeedsModule } from './calendar-feeds/calendar-feeds.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DependenciesModule, type ApplicationDependencies } from './dependencies.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InvitesModule } from './invites/invites.module.js';
import { LiveModule } from './live/live.module.js';
import { MaintenanceModule } from './maintenance/maintenance.module.js';
import { MusicCatalogueModule } from './music-catalogue/music-catalogue.module.js';
import { OrganisationsModule } from './organisations/organisations.module.js';
import { PasswordResetModule } from './password-reset/password-reset.module.js';
import { PlacesModule } from './places/places.module.js';
import { RateLimitsModule } from './rate-limits/rate-limits.module.js';
import { SyncModule } from './sync/sync.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    ActivityFeedModule,
    AccountDeletionModule,
    AuthModule,
    CalendarFeedsModule,
    DatabaseModule,
    ExportsModule,
    HealthModule,
    HttpModule,
    ImportsModule,
    InvitesModule,
    LiveModule,
    MaintenanceModule,
    MusicCatalogueModule,
    OrganisationsModule,
    PasswordResetModule,
    PlacesModule,
    RateLimitsModule,
    SyncModule,
    UsersModule,
  ],
})
export class AppModule {
  static register(dependencies: ApplicationDependencies): DynamicModule {
    return { module: AppModule, imports: [DependenciesModule.register(dependencies)] };
  }
}
