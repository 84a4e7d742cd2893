import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { PUBLIC_PAGE_STATES } from './support/public-pages';

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The default mode opens a second page per run, for frames, which these pages do not have.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, state] of Object.entries(PUBLIC_PAGE_STATES)) {
  test(`axe finds no serious violation on ${name}, light or dark`, async ({ server, page }) => {
    await state.open(page, server);
    await expect(page.getByText(state.text)).toBeVisible();

    expect(await findSeriousViolations(page, 'light')).toEqual([]);
    expect(await findSeriousViolations(page, 'dark')).toEqual([]);
  });
}

test('the request form moves the focus to the field with an error', async ({ server, page }) => {
  await PUBLIC_PAGE_STATES['request-page-error'].open(page, server);

  await expect(page.getByLabel('Phone')).toBeFocused();
});
