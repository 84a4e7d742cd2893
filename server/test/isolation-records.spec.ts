import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { ENTITY_TYPES } from '../src/revisions/entity-type.js';
import { EntityRegistry } from '../src/sync/entity-registry.js';
import {
  CREATE_VALUES,
  createFilledOrganisation,
  readOrganisationState,
} from './support/test-organisation.js';
import { useTestServer } from './support/test-server.js';

/** Each writable field that holds ids, with what it refers to. */
const REFERENCE_FIELDS = [
  ['appointment', 'clientId', 'client'],
  ['assignment', 'eventId', 'event'],
  ['assignment', 'itemId', 'equipmentItem'],
  ['assignment', 'packId', 'pack'],
  ['attachment', 'eventId', 'event'],
  ['event', 'assignedUserIds', 'user'],
  ['event', 'clientId', 'client'],
  ['event', 'requestId', 'request'],
  ['musicEntry', 'eventId', 'event'],
  ['packItem', 'itemId', 'equipmentItem'],
  ['packItem', 'packId', 'pack'],
  ['packingCheck', 'eventId', 'event'],
  ['packingCheck', 'itemId', 'equipmentItem'],
  ['packingCheck', 'subRentalId', 'subRental'],
  ['request', 'eventId', 'event'],
  ['runStep', 'eventId', 'event'],
  ['subRental', 'eventId', 'event'],
  ['subRental', 'itemId', 'equipmentItem'],
];

const server = useTestServer();
let own;
let other;
let otherState;
let entities;

beforeAll(async () => {
  own = await createFilledOrganisation(server);
  other = await createFilledOrganisation(server);
  otherState = await readOrganisationState(other);
  entities = server.application.get(EntityRegistry).writableEntities;
});

function getOtherReference(referencedType) {
  return referencedType === 'user' ? [other.member.id] : other.ids[referencedType];
}

describe('coverage', () => {
  it('has a record of every entity type', () => {
    expect(new Set(Object.keys(other.ids))).toEqual(new Set(ENTITY_TYPES));
  });

  it('lists every writable UUID field', () => {
    const uuidFields = entities
      .filter((entity) => entity.operations?.length !== 0)
      .flatMap(({ entityType, table, valuesSchema }) =>
        Object.keys(valuesSchema.shape)
          .filter((field) => getTableColumns(table)[field].getSQLType().startsWith('uuid'))
          .map((field) => `${entityType}.${field}`),
      );

    const listedFields = REFERENCE_FIELDS.map(([entityType, field]) => `${entityType}.${field}`);
    expect(new Set(listedFields)).toEqual(new Set(uuidFields));
  });

  it('declares a reference for every foreign key between entities, with its delete action', () => {
    const findEntity = (table) =>
      entities.find((entity) => getTableName(entity.table) === getTableName(table));
    for (const { table, references = [] } of entities) {
      const expectedReferences = getTableConfig(table)
        .foreignKeys.filter((key) => findEntity(key.reference().foreignTable))
        .map((key) => ({
          field: key.reference().columns[0].name,
          entityType: findEntity(key.reference().foreignTable).entityType,
          onDelete: key.onDelete === 'no action' ? 'restrict' : key.onDelete,
        }));

      expect(new Set(references)).toEqual(new Set(expectedReferences));
    }
  });
});

describe("another organisation's records", () => {
  it('are absent from a pull', async () => {
    const pullJson = JSON.stringify(await own.owner.pullChanges());

    expect(Object.values(other.ids).filter((id) => pullJson.includes(id))).toEqual([]);
  });

  describe.each(['create', 'update', 'delete'])('a mutation with operation %s', (operation) => {
    it.each(ENTITY_TYPES)('cannot address their %s', async (entityType) => {
      const entity = entities.find((candidate) => candidate.entityType === entityType);
      const isOperationAllowed = entity && (entity.operations?.includes(operation) ?? true);
      const values = CREATE_VALUES[entityType]?.(own.ids) ?? {};

      const result = await own.owner.pushMutation({
        entityType,
        entityId: other.ids[entityType],
        operation,
        values,
      });

      expect(result.code).toBe(isOperationAllowed ? 'NOT_FOUND' : 'OPERATION_NOT_ALLOWED');
      expect(await readOrganisationState(other)).toEqual(otherState);
    });
  });

  it.each(REFERENCE_FIELDS.filter(([entityType]) => entityType in CREATE_VALUES))(
    'cannot be referred to by creating %s.%s',
    async (entityType, field, referencedType) => {
      const values = {
        ...CREATE_VALUES[entityType](own.ids),
        [field]: getOtherReference(referencedType),
      };

      const result = await own.owner.pushMutation({ entityType, operation: 'create', values });

      expect(result).toMatchObject({ statusCode: 404, details: expect.stringContaining(field) });
    },
  );

  it.each(REFERENCE_FIELDS)(
    'cannot be referred to by updating %s.%s',
    async (entityType, field, referencedType) => {
      const values = { [field]: getOtherReference(referencedType) };

      const result = await own.owner.updateRecord(entityType, own.ids[entityType], values);

      expect(result.code).toMatch(/^(REFERENCE_NOT_FOUND|IMMUTABLE_FIELD|OPERATION_NOT_ALLOWED)$/);
    },
  );
});
