import type { Page } from '@playwright/test';
import { pressButton } from './controls.ts';

interface ImportFile {
  /** The label of the source's row on the Import screen. */
  sourceName: string;
  name: string;
  content: string | Buffer;
}

export async function chooseImportFile(page: Page, { sourceName, name, content }: ImportFile) {
  await page.getByRole('button', { name: new RegExp(`^${sourceName}`) }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
