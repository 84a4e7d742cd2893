const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 430, height: 932 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** Lets sheets and lists lay out after a resize. */
const LAYOUT_DELAY_MS = 400;

/** Writes `screenshots/<name>.<width>-<colorScheme>.png` for each variant. */
export async function captureScreen(page, name) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${width}-${colorScheme}.png` });
  }
}
