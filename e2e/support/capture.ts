const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];

/** Lets sheets and lists lay out again. */
const RESIZE_DELAY_MS = 800;
const THEME_DELAY_MS = 200;

/** Writes `screenshots/<name>.<width>-<colorScheme>.png` for each width, dark and light. */
export async function captureScreen(page, name) {
  const originalViewport = page.viewportSize();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_DELAY_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${viewport.width}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(originalViewport);
}

/** Scrolls the heading to the top first. */
export async function captureFromHeading(page, heading, name) {
  await page
    .getByRole('heading', { name: heading })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}
