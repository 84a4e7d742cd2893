import { Module } from '@nestjs/common';
import { AssignmentsService } from './assignments.service.js';
import { PackingChecksService } from './packing-checks.service.js';
import { SubRentalsService } from './sub-rentals.service.js';

const services = [AssignmentsService, SubRentalsService, PackingChecksService];

@Module({ providers: services, exports: services })
export class EventEquipmentModule {}
