import { screen } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '@/domain/files';
import { createTestEvent, TEST_ORG_ID } from '@test/factories';
import { storeTestAttachment } from '@test/file-factories';
import {
  answerDialog,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '@test/render-app';
import { createTestServer } from '@test/test-server';

const event = createTestEvent();

function renderFilesTab({ fileNames = [] } = {}) {
  const server = createTestServer({ event: [event] });
  for (const fileName of fileNames) storeTestAttachment(server, { eventId: event.id, fileName });
  return renderApp({ path: `/events/${event.id}/files`, server });
}

async function pickFile({ services }, fileName, content = 'Signed') {
  await services.filePicker.stageFile(fileName, content);
  await pressButton('Add a file');
  await pressButton(/^Choose a file/);
}

describe('adding a file', () => {
  it('uploads it with the chosen type, not shared', async () => {
    const app = await renderFilesTab();

    await pickFile(app, 'Scan.pdf');
    await pressControl('radio', 'Rider');
    await pressButton('Upload');

    expect(app.server.listRecords('attachment')).toMatchObject([
      { fileName: 'Scan.pdf', type: 'rider', sharedWithClient: false },
    ]);
  });

  it('refuses a file above 25 MiB without sending it', async () => {
    const app = await renderFilesTab();

    await pickFile(app, 'Set.wav', new Uint8Array(MAX_FILE_BYTES + 1));

    expect(screen.getByText('Set.wav is 25.1 MB. A file can be 25 MB at most.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload' })).not.toBeOnTheScreen();
  });

  it('uploads a cancelled file after Retry', async () => {
    const app = await renderFilesTab();
    await setOnline(app, false);
    await pickFile(app, 'Scan.pdf');
    await pressButton('Upload');
    await pressButton('Cancel the upload of Scan.pdf');
    await setOnline(app, true);
    expect(app.server.listRecords('attachment')).toEqual([]);

    await pressButton('Retry');

    expect(app.server.listRecords('attachment')).toHaveLength(1);
  });

  it('offers to send a copy of a waiting file whose event was deleted', async () => {
    const app = await renderFilesTab();
    await setOnline(app, false);
    await pickFile(app, 'Scan.pdf');
    await pressButton('Upload');
    app.server.database.setRecord(TEST_ORG_ID, 'event', event.id, null);
    await setOnline(app, true);

    await pressButton(/1 change not saved/);
    await pressButton('Send a copy');

    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Scan.pdf' }]);
  });

  it('says how to allow the camera when it is denied', async () => {
    const { services } = await renderFilesTab();
    services.filePicker.isCameraDenied = true;

    await pressButton('Add a file');
    await pressButton(/^Take a photo/);

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('an uploaded file', () => {
  it('opens under its name', async () => {
    const { services } = await renderFilesTab({ fileNames: ['Contrat été.pdf'] });

    await pressButton(/^Contrat été\.pdf/);

    expect(services.fileViewer.openedFiles).toMatchObject([{ fileName: 'Contrat été.pdf' }]);
  });

  it('keeps its extension when it is renamed', async () => {
    const { server } = await renderFilesTab({ fileNames: ['Scan.pdf'] });

    await pressButton('Actions for Scan.pdf');
    await pressButton('Rename or change type');
    await fillField('Name', 'Signed contract');
    await pressButton('Save file');

    expect(server.listRecords('attachment')).toMatchObject([{ fileName: 'Signed contract.pdf' }]);
  });

  it('is deleted after a confirmation', async () => {
    const { server } = await renderFilesTab({ fileNames: ['Scan.pdf'] });

    await pressButton('Actions for Scan.pdf');
    await pressButton('Delete file');
    await answerDialog('Delete');

    expect(server.listRecords('attachment')).toEqual([]);
  });
});
