import {
  createWorkbookFile,
  encodeUtf16,
  previewFile,
  previewValues,
  requestPreview,
} from './support/import-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

describe('an event file as people save it', () => {
  const HEADER = 'Title,Client,Phone,Date,Start,Fee';
  const ROW = 'Soirée d’été,Léa Martin,0639981234,2027-06-19,20:30,1200.50';
  const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
  const EXPECTED_RECORDS = [
    { values: { name: 'Léa Martin', phone: '0639981234' } },
    { values: { title: 'Soirée d’été', date: '2027-06-19', startTime: '20:30', fee: '1200.50' } },
  ];

  it.each([
    ['commas', CLEAN_FILE],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a separator line', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['Windows line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['UTF-8 with a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['UTF-16 little-endian', encodeUtf16(CLEAN_FILE)],
    ['UTF-16 big-endian', encodeUtf16(CLEAN_FILE).swap16()],
    ['Windows-1252', Buffer.from(CLEAN_FILE.replace('’', '\x92'), 'latin1')],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['a title above the header', `Bookings, 2027\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['empty rows', `\n${HEADER}\n,,,,,\n  \n${ROW}\n,,,,,\n`],
    ['a divider row', `${HEADER}\n-----\n${ROW}`],
    ['a no-break space', CLEAN_FILE.replace('Léa ', 'Léa\u00a0')],
    ['a short row', `${HEADER},Venue,Notes\n${ROW}`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['headers in upper case', `${HEADER.toUpperCase()}\n${ROW}`],
    [
      'columns in another order',
      'Fee,Start,Date,Phone,Client,Title\n1200.50,20:30,2027-06-19,0639981234,Léa Martin,Soirée d’été',
    ],
    [
      'French headers',
      `Événement,Nom du client,Téléphone,Date de l'événement,Heure de début,Tarif (€)\n${ROW}`,
    ],
    ['a decimal comma', CLEAN_FILE.replaceAll(',', ';').replace('1200.50', '1200,50')],
    ['a currency sign', CLEAN_FILE.replace('1200.50', '"€1,200.50"')],
    ['a time like 20h30', CLEAN_FILE.replace('20:30', '20h30')],
    ['a time like 8:30 PM', CLEAN_FILE.replace('20:30', '8:30 PM')],
    ['an Excel serial date', CLEAN_FILE.replace('2027-06-19', '46557')],
  ])('gives the clean result with %s', async (_form, file) => {
    const preview = await previewFile(owner, 'event', file);

    expect(preview).toMatchObject({ records: EXPECTED_RECORDS, validationErrors: [] });
  });

  it("gives the clean result with a workbook's date, time and number cells", async () => {
    const date = { value: 46_557, format: 'dd/mm/yyyy' };
    const time = { value: 20.5 / 24, format: 'hh:mm' };
    const phone = { value: 639_981_234, format: '0000000000' };
    const file = await createWorkbookFile({
      Sheet1: [HEADER.split(','), ['Soirée d’été', 'Léa Martin', phone, date, time, 1200.5]],
    });

    const preview = await previewFile(owner, 'event', file);

    expect(preview).toMatchObject({ records: EXPECTED_RECORDS, validationErrors: [] });
  });
});

describe('column mapping', () => {
  it('returns the guessed field of each header', async () => {
    const preview = await previewFile(owner, 'client', 'Nom,Portable,Source\nLéa,06,Fair');

    expect(preview.columnMapping).toEqual({ Nom: 'name', Portable: 'phone', Source: null });
  });

  it('does not take a percentage for an amount', async () => {
    const preview = await previewFile(owner, 'event', 'Client,Date,Deposit (%)\nLéa,2027-06-19,30');

    expect(preview.columnMapping['Deposit (%)']).toBeNull();
  });

  it('asks for a required column that it cannot guess', async () => {
    const preview = await previewFile(owner, 'client', 'Who,Phone\nLéa Martin,06');

    expect(preview).toMatchObject({ records: [], missingFields: ['name'] });
  });

  it('uses a corrected mapping', async () => {
    const columnMapping = JSON.stringify({ Who: 'name', Phone: null });

    const values = await previewValues(owner, 'client', 'Who,Phone\nLéa,06', { columnMapping });

    expect(values).toMatchObject([{ name: 'Léa', phone: null }]);
  });

  it('keeps the first row of a file without a header', async () => {
    const columnMapping = JSON.stringify({ 'Column 1': 'name' });
    const file = 'Léa,lea@example.com\nTom,tom@example.com';

    const values = await previewValues(owner, 'client', file, { columnMapping });

    expect(values).toMatchObject([{ name: 'Léa' }, { name: 'Tom' }]);
  });

  it.each(['{"Name":"password"}', '{"Missing":"name"}', 'not JSON'])(
    'refuses the mapping %s',
    async (columnMapping) => {
      await requestPreview(owner, 'client', 'Name\nLéa', { columnMapping }).expect(400);
    },
  );
});

describe('a workbook with several sheets', () => {
  const SHEETS = {
    Summary: [['Sales'], [12]],
    2026: [['Name'], ['Léa']],
    Old: [['Name'], ['Tom']],
  };

  it('reads the first sheet that has the expected columns', async () => {
    const preview = await previewFile(owner, 'client', await createWorkbookFile(SHEETS));

    expect(preview).toMatchObject({ sheetName: '2026', records: [{ values: { name: 'Léa' } }] });
  });

  it('reads the requested sheet', async () => {
    const file = await createWorkbookFile(SHEETS);

    const values = await previewValues(owner, 'client', file, { sheetName: 'Old' });

    expect(values).toMatchObject([{ name: 'Tom' }]);
  });
});
