import { createOwner } from '@test/real-server/accounts';
import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

// Each clock change is early on the Sunday after `saturday`.
const CLOCK_CHANGES = [
  { timeZone: 'America/Los_Angeles', saturday: '2027-03-13', utcOffset: '-08:00' },
  { timeZone: 'America/Los_Angeles', saturday: '2027-11-06', utcOffset: '-07:00' },
  { timeZone: 'Europe/Paris', saturday: '2027-03-27', utcOffset: '+01:00' },
  { timeZone: 'Europe/Paris', saturday: '2027-10-30', utcOffset: '+02:00' },
  { timeZone: 'Pacific/Auckland', saturday: '2027-04-03', utcOffset: '+13:00' },
  { timeZone: 'Pacific/Auckland', saturday: '2027-09-25', utcOffset: '+12:00' },
];

function getNextDate(date) {
  return new Date(Date.parse(date) + 86_400_000).toISOString().slice(0, 10);
}

function formatDay(date) {
  const options = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString('en-GB', options).replace(',', '');
}

/** Returns the hours that each matching block covers, measured against the hour labels. */
async function measureBlockHours(page, name) {
  const firstLabel = await page.getByText('01:00', { exact: true }).boundingBox();
  const secondLabel = await page.getByText('02:00', { exact: true }).boundingBox();
  const convertToHour = (y) => 1 + Math.round((y - firstLabel.y) / (secondLabel.y - firstLabel.y));
  const blocks = await page.getByRole('button', { name }).all();
  const boxes = await Promise.all(blocks.map((block) => block.boundingBox()));
  return boxes.map(({ y, height }) => [convertToHour(y), convertToHour(y + height)]);
}

for (const { timeZone, saturday, utcOffset } of CLOCK_CHANGES) {
  test(`the calendar keeps wall-clock times in ${timeZone} on the night of ${saturday}`, async ({
    server,
    openDevice,
  }) => {
    const sunday = getNextDate(saturday);
    const owner = await createOwner(server);
    await owner.createEvent({
      title: 'Gala',
      date: saturday,
      startTime: '22:00',
      endTime: '04:00',
    });
    await owner.createRecord('appointment', {
      title: 'Load out',
      start: `${sunday}T02:00`,
      end: `${sunday}T05:00`,
    });
    // In UTC this instant is on Sunday in Los Angeles, and on Friday in Paris and Auckland.
    const now = `${saturday}T${utcOffset.startsWith('-') ? '23:30' : '00:30'}${utcOffset}`;

    const page = await openDevice({ user: owner, path: '/calendar', now, timeZone });

    await expect(page.getByRole('heading', { name: formatDay(saturday) })).toBeVisible();
    await expect(page.getByRole('button', { name: /Gala 22:00–04:00/ })).toBeVisible();
    await pressButton(page, `${formatDay(sunday)}: Prospecting`);
    await expect(page.getByRole('button', { name: /Load out 02:00–05:00/ })).toBeVisible();

    await page.getByRole('tab', { name: 'Week' }).click();
    expect(await measureBlockHours(page, 'Gala')).toEqual([
      [22, 24],
      [0, 4],
    ]);
    expect(await measureBlockHours(page, 'Load out')).toEqual([[2, 5]]);
  });
}

test('a swipe to the left shows the next month', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/calendar', now: '2027-06-09T12:00' });

  await page.getByRole('button', { name: /^Sunday 13 June/ }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 260, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'July 2027')).toBeVisible();
});

test('the month is abbreviated on a narrow phone', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/calendar', now: '2027-09-09T12:00' });

  await page.setViewportSize({ width: 320, height: 640 });

  await expect(getVisibleText(page, 'Sep 2027')).toBeVisible();
});
