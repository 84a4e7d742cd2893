import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createWorkbookFile, previewFile, requestPreview } from './support/import-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

async function replaceSheetXml(replace, rows = [['Name'], ['Léa']]) {
  const entries = unzipSync(await createWorkbookFile({ Sheet1: rows }));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...entries, [sheetPath]: strToU8(replace(strFromU8(entries[sheetPath]))) });
}

describe('row errors', () => {
  it('names the row as a spreadsheet numbers it, the column and the cause', async () => {
    const file = 'Clients\n\nName,Notes,Mail\nLéa,"Two\nlines",\n\nTom,,tom.example.com';

    const { validationErrors } = await previewFile(owner, 'client', file);

    expect(validationErrors).toEqual([
      { row: 6, column: 'Mail', cause: 'Enter an address like name@example.com.' },
    ]);
  });

  it('reports a row that an unquoted comma has shifted', async () => {
    const preview = await previewFile(owner, 'event', 'Client,Date,Fee\nLéa,2027-06-19,1200,50');

    expect(preview.validationErrors).toMatchObject([
      { row: 2, cause: expect.stringContaining('more cells') },
    ]);
  });

  it("reports a workbook's formula error instead of reading it as empty", async () => {
    const file = await replaceSheetXml(
      (xml) => xml.replace('><v>999</v>', ' t="e"><v>#REF!</v>'),
      [
        ['Client', 'Date', 'Fee'],
        ['Léa', '2027-06-19', 999],
      ],
    );

    const { validationErrors } = await previewFile(owner, 'event', file);

    expect(validationErrors).toEqual([
      { row: 2, column: 'Fee', cause: expect.stringContaining('"#REF!" isn\'t an amount') },
    ]);
  });

  it('does not import a total row', async () => {
    const { records } = await previewFile(owner, 'equipmentItem', 'Item,Qty\nSpeaker,2\nTotal,2');

    expect(records).toMatchObject([{ values: { name: 'Speaker' } }]);
  });
});

describe('refused files', () => {
  it.each([
    ['an empty file', '', 'no rows'],
    ['a header without rows', 'Name,Phone\n', 'no rows'],
    ['a PDF', '%PDF-1.7\nName', 'Save it as CSV'],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'Save it as CSV'],
    ['a damaged workbook', 'PK\x03\x04 truncated', 'Save it as CSV'],
    ['an unclosed quotation mark', 'Name\nLéa\n"Tom\nZoé', 'Row 3'],
  ])('explains %s', async (_form, file, expectedMessage) => {
    const response = await requestPreview(owner, 'client', file).expect(400);

    expect(response.body.message).toContain(expectedMessage);
  });

  it('refuses a file above 10 MB', async () => {
    await requestPreview(owner, 'client', Buffer.alloc(10 * 1024 * 1024 + 1, 'a')).expect(413);
  });

  it('refuses 20,001 rows', async () => {
    const response = await requestPreview(owner, 'client', `Name${'\nLéa'.repeat(20_001)}`);

    expect(response.body).toMatchObject({ statusCode: 413, details: 'file exceeds 20000 rows' });
  });

  it('refuses a workbook that unpacks to more than 64 MB', async () => {
    const file = await replaceSheetXml((xml) => xml + ' '.repeat(64 * 1024 * 1024));

    const response = await requestPreview(owner, 'client', file).expect(413);

    expect(response.body.details).toContain('unpacks to');
  });

  it('refuses a small workbook with a value in the last cell of its sheet', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const file = await replaceSheetXml((xml) => xml.replace('</sheetData>', lastRow));

    await requestPreview(owner, 'client', file).expect(413);
  });
});
