import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { equipmentItemValuesSchema } from '../../inventory/inventory.schemas.js';
import { equipmentItems } from '../../inventory/inventory.table.js';
import { CellError, createTextKey, foldCell, type Cell } from '../cells/cell.js';
import { parseWholeNumber } from '../cells/parse-whole-number.js';
import type { ImportRecord } from '../imports.schemas.js';
import { createStoredKeyMatcher } from './duplicate-filters.js';
import { NOTES_HEADERS, type Importer } from './importer.js';

type EquipmentField = 'name' | 'brand' | 'category' | 'quantityOwned' | 'serial' | 'notes';

function parseQuantity(cell: Cell): number {
  const quantity = parseWholeNumber(cell);
  if (quantity === undefined) {
    throw new CellError("isn't a quantity. Write a whole number, like 2.");
  }
  return quantity;
}

function prependBrand(name: string, brand: string): string {
  return name && !foldCell(name).includes(foldCell(brand)) ? `${brand} ${name}` : name;
}

export const equipmentImporter: Importer<EquipmentField> = {
  sheetNames: ['Equipment', 'Inventory', 'Matériel', 'Inventaire'],
  fields: {
    name: {
      label: 'Name',
      headers: [
        'Item',
        'Item name',
        'Equipment',
        'Gear',
        'Product',
        'Nom',
        'Désignation',
        'Matériel',
        'Article',
        'Équipement',
        'Libellé',
        'Produit',
        'Model',
        'Modèle',
        'Description',
      ],
    },
    brand: { label: 'Brand', headers: ['Make', 'Manufacturer', 'Marque'] },
    category: { label: 'Category', headers: ['Catégorie', 'Type', 'Group', 'Famille'] },
    quantityOwned: {
      label: 'Quantity owned',
      headers: ['Quantity', 'Qty', 'Owned', 'Count', 'Units', 'Stock', 'Quantité', 'Qté', 'Nombre'],
    },
    serial: {
      label: 'Serial number',
      headers: ['Serial', 'Serial no', 'S/N', 'Numéro de série', 'N° de série', 'No de série'],
    },
    notes: {
      label: 'Notes',
      headers: [...NOTES_HEADERS, 'Description', 'Model', 'Modèle'],
      acceptsSeveralColumns: true,
    },
  },
  requiredFields: [{ anyOf: ['name'], description: 'name' }],

  // Identical rows are all imported, because an inventory often has one row per unit.
  async readRecords(rows, { database, orgId }) {
    const storedItems = await database
      .select({ name: equipmentItems.name, serial: equipmentItems.serial })
      .from(equipmentItems)
      .where(eq(equipmentItems.orgId, orgId));
    const isStored = createStoredKeyMatcher(
      storedItems.map(({ name, serial }) => createTextKey(name, serial)),
    );

    const records = rows.flatMap((row): ImportRecord[] => {
      const values = row.validate(equipmentItemValuesSchema, {
        name: prependBrand(row.readText('name'), row.readText('brand')),
        category: row.readText('category'),
        quantityOwned: row.readValue('quantityOwned', parseQuantity),
        serial: row.readText('serial') || null,
        notes: row.readNotes('notes'),
      });
      if (!values || isStored(createTextKey(values.name, values.serial))) return [];
      return [{ row: row.rowNumber, entityType: 'equipmentItem', entityId: randomUUID(), values }];
    });
    return { records };
  },
};
