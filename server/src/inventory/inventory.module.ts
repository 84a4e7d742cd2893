import { Module } from '@nestjs/common';
import { EquipmentItemsService } from './equipment-items.service.js';
import { PackItemsService } from './pack-items.service.js';
import { PacksService } from './packs.service.js';

const services = [EquipmentItemsService, PacksService, PackItemsService];

@Module({ providers: services, exports: services })
export class InventoryModule {}
