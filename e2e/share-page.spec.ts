import { createOwner } from '@test/real-server/accounts';
import { pressButton } from './support/actions';
import {
  createSharePage,
  pickFile,
  submitPin,
  submitWrongPins,
  uploadSharedFile,
} from './support/files';
import { expect, test } from './support/fixtures';

/** Creates an event, and opens its share page at the PIN form. */
async function openSharePage(server, page) {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const { url, pin } = await createSharePage(owner, eventId);
  await page.goto(url);
  return { owner, eventId, url, pin };
}

test('Acceptance check 9: Share page', async ({ server, openDevice, browser }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({ status: 'confirmed', internalNotes: 'Pays late' });
  const phone = await openDevice({ user: owner, path: `/events/${eventId}/files` });
  for (const fileName of ['Contrat été.pdf', 'Supplier quote.pdf']) {
    await pickFile(phone, fileName);
    await pressButton(phone, /^Upload$/);
    await phone.getByRole('switch', { name: `${fileName}: shared with client` }).waitFor();
  }
  await phone.getByRole('switch', { name: 'Contrat été.pdf: shared with client' }).click();

  await phone.getByRole('tab', { name: 'Share' }).click();
  await pressButton(phone, 'Create share page');
  const url = await phone.getByText(/\/share\//).innerText();
  const pin = await phone.getByText(/^\d{6}$/).innerText();
  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await clientPage.goto(url);
  await submitPin(clientPage, pin);

  await expect(clientPage.getByRole('link')).toHaveText([/Contrat été\.pdf/]);
  expect(await clientPage.content()).not.toMatch(/Supplier quote|Pays late/);
  await clientPage.close();
});

test('Acceptance check 10: Share page lockout', async ({ server, page }) => {
  const { url, pin } = await openSharePage(server, page);

  await submitWrongPins(page, pin, 5);

  await expect(page.getByRole('heading')).toHaveText('This page is locked');
  await expect(page.getByText('Try again in 15 minutes')).toBeVisible();
  expect((await page.request.post(url, { form: { pin } })).status()).toBe(423);
});

test('the share page loads nothing from another host', async ({ server, page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const { pin } = await openSharePage(server, page);

  await submitPin(page, pin);

  expect([...origins]).toEqual([server.url]);
});

for (const [fileName, content] of [
  ['Page été.html', '<script>document.title = "ran"</script>'],
  ['Logo été.svg', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
]) {
  test(`${fileName} downloads under its name and is not displayed`, async ({ server, page }) => {
    const { owner, eventId, url, pin } = await openSharePage(server, page);
    await uploadSharedFile(owner, eventId, fileName, content);
    await submitPin(page, pin);

    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: fileName }).click();

    expect((await download).suggestedFilename()).toBe(fileName);
    expect(page.url()).toBe(url);
  });
}
