import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { PUBLIC_PAGE_STATES } from '../support/public-pages';

for (const [name, state] of Object.entries(PUBLIC_PAGE_STATES)) {
  test(name, async ({ server, page }) => {
    await state.open(page, server);
    await page.getByText(state.text).waitFor();
    await captureScreen(page, name);
  });
}

for (const name of ['share-page', 'share-page-long-names', 'request-page']) {
  test(`${name} in full, on a desktop and in print`, async ({ server, page }) => {
    await PUBLIC_PAGE_STATES[name].open(page, server);
    await page.setViewportSize({ width: 320, height: 640 });
    await page.screenshot({ path: `screenshots/${name}.full.png`, fullPage: true });
    await page.setViewportSize({ width: 1200, height: 800 });
    await page.screenshot({ path: `screenshots/${name}.desktop.png`, fullPage: true });
    await page.pdf({ path: `screenshots/${name}.print.pdf` });
  });
}
