import { createMember, createOwner } from '@test/real-server/accounts';
import { answerDialog, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const AFTERNOON = new Date('2027-06-12T15:00Z');
const AFTER_MIDNIGHT = new Date('2027-06-13T00:05Z');
const AFTER_THE_END = new Date('2027-06-13T03:30Z');

async function createWedding(owner) {
  const eventId = await owner.createEvent({
    title: 'Martin wedding',
    date: '2027-06-12',
    startTime: '18:00',
    endTime: '03:00',
    status: 'confirmed',
    fee: '1200',
    depositAmount: '300',
    depositPaid: true,
  });
  const itemId = await owner.createRecord('equipmentItem', { name: 'Speaker', quantityOwned: 4 });
  const packId = await owner.createRecord('pack', { name: 'Sound pack' });
  await owner.createRecord('packItem', { packId, itemId, quantity: 2 });
  await owner.createRecord('assignment', { eventId, packId });
  await owner.createRecord('subRental', { eventId, description: 'Moving head' });
  await owner.createRecord('runStep', {
    eventId,
    position: 0,
    time: '22:30',
    label: 'First dance',
  });
  await owner.createRecord('runStep', { eventId, position: 1, time: '00:15', label: 'Cake' });
  await owner.createRecord('musicEntry', {
    eventId,
    list: 'wanted',
    kind: 'track',
    title: 'Get Lucky',
    artist: 'Daft Punk',
  });
  return eventId;
}

/** Moves the device's clock forward, and fires the timers that become due. */
async function advanceClockTo(page, instant) {
  await page.clock.fastForward(instant.getTime() - (await page.evaluate(() => Date.now())));
}

async function checkLine(page, name) {
  await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
}

async function checkPackingList(page, expectedSummary) {
  await pressButton(page, 'Event actions');
  await pressButton(page, 'Packing list');
  await checkLine(page, /Speaker/);
  await checkLine(page, /Moving head/);
  await expect(page.getByText(expectedSummary)).toBeVisible();
  await pressButton(page, 'Back');
}

test("an event run entirely offline shows the same on a colleague's device after reconnecting", async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  const colleague = await createMember(server, owner);
  const eventId = await createWedding(owner);
  const path = `/events/${eventId}`;
  const page = await openDevice({ user: owner, path, now: AFTERNOON, timeZone: 'UTC' });
  await expect(getVisibleText(page, 'Balance due')).toBeVisible();
  await page.context().setOffline(true);

  await test.step('load the equipment', () => checkPackingList(page, 'Everything is loaded'));

  await test.step('run the event past midnight', async () => {
    await pressButton(page, /Start live mode/);
    await advanceClockTo(page, AFTER_MIDNIGHT);
    await expect(page.getByText('Now · since 22:30')).toBeVisible();
    await expect(page.getByText('Next · 00:15')).toBeVisible();
    await checkLine(page, /Get Lucky/);
    await pressButton(page, 'Running late');
    await pressButton(page, 'Move 1 step by 10 min');
    await expect(page.getByText('Next · 00:25')).toBeVisible();
    await pressButton(page, 'Leave live mode');
    await advanceClockTo(page, AFTER_THE_END);
  });

  await test.step('return the equipment', () => checkPackingList(page, 'Everything is returned'));

  await test.step('mark it completed and record the balance', async () => {
    await pressButton(page, /^Mark completed$/);
    await answerDialog(page, 'Mark completed');
    await pressButton(page, 'Record payment');
    await pressButton(page, 'Save payment');
    await expect(getVisibleText(page, 'Paid in full')).toBeVisible();
  });

  await test.step('reconnect', async () => {
    expect(await colleague.listRecords('packingCheck')).toEqual([]);
    await page.context().setOffline(false);
    await expect
      .poll(() => colleague.listRecords('event'))
      .toMatchObject([{ status: 'completed', balanceReceivedAmount: '900.00' }]);
  });

  await test.step("see the same on the colleague's device", async () => {
    const colleaguePage = await openDevice({
      user: colleague,
      path,
      now: AFTER_THE_END,
      timeZone: 'UTC',
    });
    await expect(getVisibleText(colleaguePage, 'Paid in full')).toBeVisible();
    await colleaguePage.getByRole('tab', { name: 'Running order' }).click();
    await expect(getVisibleText(colleaguePage, '00:25')).toBeVisible();
    await colleaguePage.getByRole('tab', { name: 'Equipment' }).click();
    await expect(getVisibleText(colleaguePage, '2 of 2 loaded · 2 returned')).toBeVisible();
    await colleaguePage.goto(`${path}/live`);
    await expect(colleaguePage.getByRole('checkbox', { name: /Get Lucky/ })).toBeChecked();
  });
});
