import type { Type } from '@nestjs/common';
import type { z } from 'zod';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { appointmentRecordSchema } from '../appointments/appointments.schemas.js';
import { AppointmentsService } from '../appointments/appointments.service.js';
import { AttachmentsModule } from '../attachments/attachments.module.js';
import { attachmentRecordSchema } from '../attachments/attachments.schemas.js';
import { AttachmentsService } from '../attachments/attachments.service.js';
import { ClientsModule } from '../clients/clients.module.js';
import { clientRecordSchema } from '../clients/clients.schemas.js';
import { ClientsService } from '../clients/clients.service.js';
import { DashboardLayoutsModule } from '../dashboard-layouts/dashboard-layouts.module.js';
import { dashboardLayoutRecordSchema } from '../dashboard-layouts/dashboard-layouts.schemas.js';
import { DashboardLayoutsService } from '../dashboard-layouts/dashboard-layouts.service.js';
import { AssignmentsService } from '../event-equipment/assignments.service.js';
import { EventEquipmentModule } from '../event-equipment/event-equipment.module.js';
import {
  assignmentRecordSchema,
  packingCheckRecordSchema,
  subRentalRecordSchema,
} from '../event-equipment/event-equipment.schemas.js';
import { PackingChecksService } from '../event-equipment/packing-checks.service.js';
import { SubRentalsService } from '../event-equipment/sub-rentals.service.js';
import { EventsModule } from '../events/events.module.js';
import { eventRecordSchema } from '../events/events.schemas.js';
import { EventsService } from '../events/events.service.js';
import { EquipmentItemsService } from '../inventory/equipment-items.service.js';
import { InventoryModule } from '../inventory/inventory.module.js';
import {
  equipmentItemRecordSchema,
  packItemRecordSchema,
  packRecordSchema,
} from '../inventory/inventory.schemas.js';
import { PackItemsService } from '../inventory/pack-items.service.js';
import { PacksService } from '../inventory/packs.service.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { membershipRecordSchema } from '../memberships/memberships.schemas.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { MusicEntriesModule } from '../music-entries/music-entries.module.js';
import { musicEntryRecordSchema } from '../music-entries/music-entries.schemas.js';
import { MusicEntriesService } from '../music-entries/music-entries.service.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { organisationRecordSchema } from '../organisations/organisations.schemas.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { RequestFormModule } from '../request-form/request-form.module.js';
import { requestFormRecordSchema } from '../request-form/request-form.schemas.js';
import { RequestFormService } from '../request-form/request-form.service.js';
import { RequestsModule } from '../requests/requests.module.js';
import { requestRecordSchema } from '../requests/requests.schemas.js';
import { RequestsService } from '../requests/requests.service.js';
import type { EntityType } from '../revisions/entity-type.js';
import type { SyncedEntity } from '../revisions/synced-entity.js';
import { RunStepsModule } from '../run-steps/run-steps.module.js';
import { runStepRecordSchema } from '../run-steps/run-steps.schemas.js';
import { RunStepsService } from '../run-steps/run-steps.service.js';
import { SharePagesModule } from '../share-pages/share-pages.module.js';
import { sharePageRecordSchema } from '../share-pages/share-pages.schemas.js';
import { SharePagesService } from '../share-pages/share-pages.service.js';

interface EntityRegistration {
  module: Type;
  service: Type<SyncedEntity>;
  recordSchema: z.ZodType;
}

export const ENTITY_REGISTRATIONS: Record<EntityType, EntityRegistration> = {
  assignment: {
    module: EventEquipmentModule,
    service: AssignmentsService,
    recordSchema: assignmentRecordSchema,
  },
  appointment: {
    module: AppointmentsModule,
    service: AppointmentsService,
    recordSchema: appointmentRecordSchema,
  },
  attachment: {
    module: AttachmentsModule,
    service: AttachmentsService,
    recordSchema: attachmentRecordSchema,
  },
  client: { module: ClientsModule, service: ClientsService, recordSchema: clientRecordSchema },
  dashboardLayout: {
    module: DashboardLayoutsModule,
    service: DashboardLayoutsService,
    recordSchema: dashboardLayoutRecordSchema,
  },
  equipmentItem: {
    module: InventoryModule,
    service: EquipmentItemsService,
    recordSchema: equipmentItemRecordSchema,
  },
  event: { module: EventsModule, service: EventsService, recordSchema: eventRecordSchema },
  membership: {
    module: MembershipsModule,
    service: MembershipsService,
    recordSchema: membershipRecordSchema,
  },
  musicEntry: {
    module: MusicEntriesModule,
    service: MusicEntriesService,
    recordSchema: musicEntryRecordSchema,
  },
  organisation: {
    module: OrganisationsModule,
    service: OrganisationsService,
    recordSchema: organisationRecordSchema,
  },
  pack: { module: InventoryModule, service: PacksService, recordSchema: packRecordSchema },
  packItem: {
    module: InventoryModule,
    service: PackItemsService,
    recordSchema: packItemRecordSchema,
  },
  packingCheck: {
    module: EventEquipmentModule,
    service: PackingChecksService,
    recordSchema: packingCheckRecordSchema,
  },
  sharePage: {
    module: SharePagesModule,
    service: SharePagesService,
    recordSchema: sharePageRecordSchema,
  },
  subRental: {
    module: EventEquipmentModule,
    service: SubRentalsService,
    recordSchema: subRentalRecordSchema,
  },
  runStep: { module: RunStepsModule, service: RunStepsService, recordSchema: runStepRecordSchema },
  request: { module: RequestsModule, service: RequestsService, recordSchema: requestRecordSchema },
  requestForm: {
    module: RequestFormModule,
    service: RequestFormService,
    recordSchema: requestFormRecordSchema,
  },
};
