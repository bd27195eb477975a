import type { Page } from '@playwright/test';

const MAX_FRAME_COUNT = 6;

/** Repeats the screenshot until two are equal. A spinner never settles, so the count is limited. */
async function saveSettledScreenshot(page: Page, path: string) {
  let previousFrame = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (frame.equals(previousFrame)) {
      return;
    }
    previousFrame = frame;
  }
}

/** Writes `screenshots/<name>.dark.png` and `screenshots/<name>.light.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveSettledScreenshot(page, `screenshots/${name}.${colorScheme}.png`);
  }
}
