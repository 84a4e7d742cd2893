import { screen } from '@testing-library/react-native';
import { EMPTY_IMPORT_PREVIEW } from '@dev/api/import-export-routes';
import { createTestClient, createTestEvent, createTestMusicEntry } from '@test/factories';
import { fillField, pressButton, pressControl, renderApp, setOnline } from '@test/render-app';

const NEW_CLIENT = {
  row: 2,
  entityType: 'client',
  entityId: crypto.randomUUID(),
  values: { name: 'Tom Fischer', company: null, phone: null, email: null, notes: '' },
};

/** Chooses a file that the server previews as `preview`. Returns each request's form fields. */
async function chooseFile({ server, services }, preview = {}, content = 'Name') {
  const requests = [];
  server.routes['POST /imports/preview'] = ({ body }) => {
    requests.push(Object.fromEntries(body));
    return { ...EMPTY_IMPORT_PREVIEW, ...preview };
  };
  await services.filePicker.stageFile('Bookings.csv', content);
  await pressButton('Choose a file');
  return requests;
}

describe('spreadsheet import', () => {
  it('creates the previewed records and fills the details of existing clients', async () => {
    const client = createTestClient({ name: 'Léa Martin', phone: null });
    const app = await renderApp({ path: '/import/client', records: { client: [client] } });
    const clientUpdates = [{ entityId: client.id, values: { phone: '0639981234' } }];
    await chooseFile(app, { records: [NEW_CLIENT], clientUpdates });

    await pressButton('Import 1 client');

    expect(app.server.listRecords('client')).toMatchObject([
      { name: 'Léa Martin', phone: '0639981234' },
      { name: 'Tom Fischer' },
    ]);
  });

  it('keeps a detail that was filled after the preview', async () => {
    const client = createTestClient({ phone: '0199001234' });
    const app = await renderApp({ path: '/import/client', records: { client: [client] } });
    const clientUpdates = [{ entityId: client.id, values: { phone: '0639981234' } }];
    await chooseFile(app, { clientUpdates });

    await pressButton('Update 1 client');

    expect(app.server.listRecords('client')).toMatchObject([{ phone: '0199001234' }]);
  });

  it('shows the progress of an import that has not synced', async () => {
    const app = await renderApp({ path: '/import/client' });
    await chooseFile(app, { records: [NEW_CLIENT] });
    await setOnline(app, false);

    await pressButton('Import 1 client');

    expect(screen.getByText('0 of 1 record synced')).toBeOnTheScreen();
  });

  it('requests no preview while an earlier import has not synced', async () => {
    const app = await renderApp({ path: '/import/client' });
    await chooseFile(app, { records: [NEW_CLIENT] });
    app.server.isReachable = false;
    await pressButton('Import 1 client');
    await pressButton('Import another file');

    await chooseFile(app);

    expect(screen.getByText(/earlier changes need to sync first/)).toBeOnTheScreen();
  });

  it('moves a field from its guessed column to the one that the user chooses', async () => {
    const app = await renderApp({ path: '/import/client' });
    const requests = await chooseFile(app, {
      columnMapping: { Contact: 'name', Who: null },
      columns: [{ header: 'Who', sample: 'Léa' }],
      fields: [{ name: 'name', label: 'Name', acceptsSeveralColumns: false }],
    });

    await pressControl('tab', 'Columns');
    await pressButton(/Who/);
    await pressButton('Name');

    expect(requests.at(-1).columnMapping).toBe('{"Who":"name"}');
  });

  it('asks which date an ambiguous one is', async () => {
    const app = await renderApp({ path: '/import/event' });
    const requests = await chooseFile(app, { ambiguousDate: '03/04/2027' });

    await pressButton('4 March');

    expect(requests.at(-1).dateOrder).toBe('monthFirst');
  });

  it('says that the rows are being checked once the file is uploaded', async () => {
    const { services } = await renderApp({ path: '/import/client' });
    jest.spyOn(services.fileTransfer, 'upload').mockImplementation(({ onProgress }) => {
      onProgress(1);
      return new Promise(() => {});
    });
    await services.filePicker.stageFile('Clients.csv', 'Name');

    await pressButton('Choose a file');

    expect(screen.getByRole('button', { name: 'Checking every row…' })).toBeBusy();
  });

  it('refuses a file above 10 MB without uploading it', async () => {
    const app = await renderApp({ path: '/import/client' });

    const requests = await chooseFile(app, {}, 'a'.repeat(10 * 1024 * 1024 + 1));

    expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });
});

describe('playlist import', () => {
  const client = createTestClient();
  const event = createTestEvent({ clientId: client.id });

  async function previewPastedText(text, musicEntry = []) {
    const records = { client: [client], event: [event], musicEntry };
    const app = await renderApp({ path: `/events/${event.id}/import-playlist`, records });
    await setOnline(app, false);
    await fillField('Paste your client’s list', text);
    await pressButton('Preview tracks');
    return app;
  }

  it('adds lines pasted offline, in the chosen order and list', async () => {
    const app = await previewPastedText('1. Macarena - Los del Río');

    await pressControl('switch', 'Title comes first');
    await pressControl('tab', 'Into Avoid');
    await pressButton('Add 1 track');
    await setOnline(app, true);

    expect(app.server.listRecords('musicEntry')).toMatchObject([
      { eventId: event.id, list: 'avoid', title: 'Macarena', artist: 'Los del Río' },
    ]);
  });

  it('offers to move a track that is on the other list', async () => {
    const halo = createTestMusicEntry({ eventId: event.id, list: 'avoid', title: 'Halo' });
    const app = await previewPastedText('Halo', [halo]);

    await pressControl('switch', 'Move 1 track from the other list');
    await pressButton('Add 1 track');
    await setOnline(app, true);

    expect(app.server.listRecords('musicEntry')).toMatchObject([{ id: halo.id, list: 'wanted' }]);
  });

  it('refuses a list of more than 2,000 tracks without listing them', async () => {
    const titles = Array.from({ length: 2_001 }, (_, index) => `Track ${index}`);

    await previewPastedText(titles.join('\n'));

    expect(screen.getByText(/holds up to 2,000 tracks/)).toBeOnTheScreen();
    expect(screen.queryByText('Track 0')).not.toBeOnTheScreen();
  });

  it('returns to the pasted text on Back', async () => {
    await previewPastedText('ABBA - Waterloo');

    await pressButton('Back');

    expect(screen.getByDisplayValue('ABBA - Waterloo')).toBeOnTheScreen();
  });
});

describe('sharing the lists', () => {
  it.each([
    ['As text', { sharedTexts: [expect.stringContaining('1. ABBA - Waterloo')] }],
    ['As a CSV file', { sharedFiles: [{ fileName: 'Martin wedding music.csv' }] }],
  ])('opens the share sheet with "%s"', async (label, expectedShares) => {
    const event = createTestEvent({ title: 'Martin wedding' });
    const entry = createTestMusicEntry({ eventId: event.id, artist: 'ABBA', title: 'Waterloo' });
    const records = { event: [event], musicEntry: [entry] };
    const { services } = await renderApp({ path: `/events/${event.id}/music`, records });

    await pressButton(/Share the lists/);
    await pressButton(new RegExp(label));

    expect(services.shareSheet).toMatchObject(expectedShares);
  });
});

describe('export', () => {
  it('shares a workbook named after the date', async () => {
    const { services } = await renderApp({ path: '/import', now: '2027-06-09T12:00' });

    await pressButton(/Export everything/);

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Cuebook 2027-06-09.xlsx' },
    ]);
  });
});
