import { Module } from '@nestjs/common';
import { RevisionsModule } from '../revisions/revisions.module.js';
import type { SyncedEntity } from '../revisions/synced-entity.js';
import { DeletionService } from './deletion.service.js';
import { ENTITY_REGISTRATIONS } from './entity-registrations.js';
import { EntityRegistry } from './entity-registry.js';
import { MutationService } from './mutation.service.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import { SyncController } from './sync.controller.js';

const registrations = Object.values(ENTITY_REGISTRATIONS);

@Module({
  imports: [RevisionsModule, ...registrations.map((registration) => registration.module)],
  controllers: [SyncController],
  providers: [
    DeletionService,
    MutationService,
    PullService,
    PushService,
    {
      provide: EntityRegistry,
      inject: registrations.map((registration) => registration.service),
      useFactory: (...entities: SyncedEntity[]) => new EntityRegistry(entities),
    },
  ],
})
export class SyncModule {}
