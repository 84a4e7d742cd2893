import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const MARKUP = '<b>R&B</b> <img src=x>';
const CATEGORIES = ['Sound', 'Lighting', 'Cables and power', 'DJ gear', 'Effects'];

/** Writes `screenshots/<name>.pdf` from the tab that the preview opens. */
async function printSheet(page, name) {
  const [sheetPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Share or print PDF'),
  ]);
  await sheetPage.getByRole('heading', { level: 1 }).waitFor();
  await sheetPage.pdf({ path: `screenshots/${name}.pdf`, format: 'A4' });
  await sheetPage.close();
}

test('event sheet', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const path = `/events/${await owner.findEventId('Martin wedding')}/sheet`;
  const page = await openDevice({ user: owner, path });
  await printSheet(page, 'event-sheet-crew');
  await captureScreen(page, 'event-sheet-crew');

  await page.getByRole('tab', { name: 'For the client' }).click();
  await printSheet(page, 'event-sheet-client');
  await captureScreen(page, 'event-sheet-client');
});

test('long event sheet', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({
    title: `The Montgomery-Featherstonehaugh anniversary ${MARKUP}`,
    startTime: '12:00',
    endTime: '04:00',
    internalNotes: `${MARKUP}\n${'x'.repeat(300)}`,
  });
  for (let index = 0; index < 32; index++) {
    const time = `${String((12 + Math.floor(index / 2)) % 24).padStart(2, '0')}:${index % 2 ? 30 : '00'}`;
    const note = 'Fade the music and hand the microphone to the host. '.repeat(index % 5);
    await owner.createRecord('runStep', {
      eventId,
      position: index,
      time,
      label: `Step ${index}`,
      note,
    });
  }
  for (let index = 0; index < 60; index++) {
    const track = {
      kind: 'track',
      title: `Track ${index}`,
      artist: MARKUP,
      durationSec: 200 + index,
    };
    await owner.createRecord('musicEntry', {
      eventId,
      list: index < 50 ? 'wanted' : 'avoid',
      ...track,
    });
    const category = CATEGORIES[index % CATEGORIES.length];
    const itemId = await owner.createRecord('equipmentItem', { name: `Item ${index}`, category });
    await owner.createRecord('assignment', { eventId, itemId });
  }

  await printSheet(
    await openDevice({ user: owner, path: `/events/${eventId}/sheet` }),
    'event-sheet-long',
  );
});
