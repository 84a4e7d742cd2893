import type { Type } from '@nestjs/common';
import type { z } from 'zod';
import { ClientsModule } from '../clients/clients.module.js';
import { clientRecordSchema } from '../clients/clients.schemas.js';
import { ClientsService } from '../clients/clients.service.js';
import { EventsModule } from '../events/events.module.js';
import { eventRecordSchema } from '../events/events.schemas.js';
import { EventsService } from '../events/events.service.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { membershipRecordSchema } from '../memberships/memberships.schemas.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { organisationRecordSchema } from '../organisations/organisations.schemas.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import type { EntityType } from '../revisions/entity-type.js';
import type { SyncedEntity } from '../revisions/synced-entity.js';

interface EntityRegistration {
  module: Type;
  service: Type<SyncedEntity>;
  recordSchema: z.ZodType;
}

export const ENTITY_REGISTRATIONS: Record<EntityType, EntityRegistration> = {
  client: { module: ClientsModule, service: ClientsService, recordSchema: clientRecordSchema },
  event: { module: EventsModule, service: EventsService, recordSchema: eventRecordSchema },
  membership: {
    module: MembershipsModule,
    service: MembershipsService,
    recordSchema: membershipRecordSchema,
  },
  organisation: {
    module: OrganisationsModule,
    service: OrganisationsService,
    recordSchema: organisationRecordSchema,
  },
};
