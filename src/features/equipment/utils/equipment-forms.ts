import { z } from 'zod';
import { formatAmountInput } from '@/domain/amount-input';
import { createAmountField, createTextField } from '@/domain/form-fields';
import { quantityField } from '@/domain/quantity-field';
import {
  zEquipmentItemRecord,
  zPackRecord,
  zSubRentalRecord,
} from '@/services/api/generated/zod.gen';
import type { ValuesOf } from '@/services/api/records';
import type { Region } from '@/utils/formatter';

export const assignmentFormSchema = z.object({ quantity: quantityField });

export const NEW_ITEM_VALUES: ValuesOf<'equipmentItem'> = {
  name: '',
  category: '',
  quantityOwned: 1,
  serial: null,
  notes: '',
};

export const itemFormSchema = z.object({
  name: createTextField(zEquipmentItemRecord.shape.name, { required: 'Give the item a name.' }),
  category: createTextField(zEquipmentItemRecord.shape.category),
  quantityOwned: quantityField,
  serial: createTextField(zEquipmentItemRecord.shape.serial),
  notes: createTextField(zEquipmentItemRecord.shape.notes),
});

export function createItemFormInput(
  item: ValuesOf<'equipmentItem'>,
): z.input<typeof itemFormSchema> {
  const { name, category, quantityOwned, serial, notes } = item;
  return { name, category, quantityOwned: String(quantityOwned), serial: serial ?? '', notes };
}

export const packFormSchema = z.object({
  name: createTextField(zPackRecord.shape.name, { required: 'Give the pack a name.' }),
  quantities: z.record(z.string(), z.number()),
});

export function createPricingSchema(region: Region) {
  return z.object({
    quantity: quantityField,
    supplierCost: createAmountField(region),
    clientPrice: createAmountField(region),
  });
}

export function createSubRentalFormSchema(region: Region) {
  const { shape } = zSubRentalRecord;
  return createPricingSchema(region).extend({
    description: createTextField(shape.description, { required: "Say what you're renting." }),
    supplier: createTextField(shape.supplier),
    itemId: z.string().nullable(),
  });
}

type SubRentalFormSchema = ReturnType<typeof createSubRentalFormSchema>;

export type SubRentalFormInput = z.input<SubRentalFormSchema>;

export function createSubRentalFormInput(
  subRental: ValuesOf<'subRental'>,
  region: Region,
): SubRentalFormInput {
  return {
    description: subRental.description,
    supplier: subRental.supplier,
    itemId: subRental.itemId,
    quantity: String(subRental.quantity),
    supplierCost: formatAmountInput(subRental.supplierCost, region),
    clientPrice: formatAmountInput(subRental.clientPrice, region),
  };
}
