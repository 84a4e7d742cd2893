import { importFile, previewFile, previewValues } from './support/import-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('client import', () => {
  it('writes nothing during a preview', async () => {
    await previewFile(owner, 'client', 'Name\nLéa Martin');

    expect(await owner.listRecords('client')).toEqual([]);
  });

  it('reads a Google Contacts export without a mapping', async () => {
    const file = [
      'First Name,Middle Name,Last Name,Nickname,Organization Name,Organization Title,Notes,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
      'Léa,,Martin,Lé,Maison Martin,Director,,Home,lea@example.com ::: lm@example.org,Mobile,06 39 98 12 34 ::: 01 99 00 12 34',
    ].join('\n');

    expect(await previewValues(owner, 'client', file)).toEqual([
      {
        name: 'Léa Martin',
        company: 'Maison Martin',
        phone: '06 39 98 12 34',
        email: 'lea@example.com',
        notes: 'Other phone: 01 99 00 12 34\nOther e-mail: lm@example.org',
      },
    ]);
  });

  it('reads an Outlook export without a mapping, preferring the mobile number', async () => {
    const file = [
      'Title,First Name,Last Name,Company,Business Phone,Mobile Phone,E-mail Address,E-mail Display Name',
      'Ms,Léa,Martin,Maison Martin,01 99 00 12 34,06 39 98 12 34,lea@example.com,Léa (lea@example.com)',
    ].join('\r\n');

    expect(await previewValues(owner, 'client', file)).toMatchObject([
      {
        name: 'Léa Martin',
        company: 'Maison Martin',
        phone: '06 39 98 12 34',
        email: 'lea@example.com',
      },
    ]);
  });

  it('joins the French columns Prénom and Nom', async () => {
    const values = await previewValues(owner, 'client', 'Nom;Prénom\nMartin;Léa');

    expect(values).toMatchObject([{ name: 'Léa Martin' }]);
  });

  it('names a contact without a name after their company', async () => {
    const values = await previewValues(owner, 'client', 'Name,Company\n,Harbour Logistics');

    expect(values).toMatchObject([{ name: 'Harbour Logistics' }]);
  });

  it('matches a client whatever the case, accents and phone format', async () => {
    await owner.createRecord('client', { name: 'Léa Martin', phone: '06 39 98 12 34' });

    const preview = await previewFile(owner, 'client', 'Name,Phone\nLEA  MARTIN,+33639981234');

    expect(preview).toMatchObject({ records: [], clientUpdates: [], duplicateCount: 1 });
  });

  it('creates a namesake who has another e-mail address', async () => {
    await owner.createRecord('client', { name: 'Léa Martin', email: 'lea@example.com' });

    const values = await previewValues(owner, 'client', 'Name,Email\nLéa Martin,lm@example.org');

    expect(values).toHaveLength(1);
  });

  it('fills only the details that an existing client lacks', async () => {
    const clientId = await owner.createRecord('client', { name: 'Léa', notes: 'Call after 6' });

    const preview = await previewFile(owner, 'client', 'Name,Phone,Notes\nLéa,0639981234,Bride');

    expect(preview.clientUpdates).toEqual([
      { entityId: clientId, values: { phone: '0639981234' } },
    ]);
  });

  it("does not match another organisation's client", async () => {
    const otherOwner = await createOwner(server);
    await otherOwner.createRecord('client', { name: 'Léa Martin' });

    expect(await previewValues(owner, 'client', 'Name\nLéa Martin')).toHaveLength(1);
  });
});

describe('equipment import', () => {
  it('reads a French inventory', async () => {
    const file = 'Désignation;Marque;Catégorie;Qté;N° de série\nCDJ-3000;Pioneer;Son;x2;00123';

    expect(await previewValues(owner, 'equipmentItem', file)).toEqual([
      { name: 'Pioneer CDJ-3000', category: 'Son', quantityOwned: 2, serial: '00123', notes: '' },
    ]);
  });

  it('imports identical rows as separate units', async () => {
    expect(await previewValues(owner, 'equipmentItem', 'Item\n18" sub\n18" sub')).toHaveLength(2);
  });
});

describe('importing a file twice', () => {
  it.each([
    ['client', 'Name,Email\nLéa,\nLéa,lea@example.com\nTom,'],
    ['event', 'Client,Date,Start\nLéa,2027-06-19,14:00\nLéa,2027-06-19,20:00'],
    ['equipmentItem', 'Item\nSpeaker\nSpeaker'],
  ])('adds no %s', async (entityType, file) => {
    await importFile(owner, entityType, file);

    const preview = await previewFile(owner, entityType, file);

    expect(preview).toMatchObject({ records: [], clientUpdates: [], validationErrors: [] });
  });
});
