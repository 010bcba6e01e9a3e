import type { Page } from '@playwright/test';
import { WINDOW_SIZES } from '@tests/support/windowSizes';

const LAYOUT_SETTLE_MILLIS = 400;
/** Hides the developer panel's tab and Expo's error overlay, which a release does not have. */
const HIDDEN_TOOLS_CSS =
  '[aria-label="Open developer panel"], #error-overlay, #error-toast { display: none !important }';

/** A comma-separated subset, such as "phone-dark,tablet-light". The default is all eight. */
const SELECTED_VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',');

/** Saves the current state as screenshots/<name>/<size>-<scheme>.png. */
export async function captureScreen(
  page: Page,
  name: string,
  sizeNames = Object.keys(WINDOW_SIZES),
) {
  const originalSize = page.viewportSize()!;
  for (const sizeName of sizeNames) {
    for (const colorScheme of ['dark', 'light'] as const) {
      const variant = `${sizeName}-${colorScheme}`;
      if (SELECTED_VARIANTS && !SELECTED_VARIANTS.includes(variant)) continue;
      await page.setViewportSize(WINDOW_SIZES[sizeName]);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_SETTLE_MILLIS);
      await page.screenshot({
        path: `screenshots/${name}/${variant}.png`,
        style: HIDDEN_TOOLS_CSS,
      });
    }
  }
  await page.setViewportSize(originalSize);
  await page.waitForTimeout(LAYOUT_SETTLE_MILLIS);
}
