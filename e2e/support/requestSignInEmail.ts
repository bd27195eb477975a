import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../apps/server/test/testServer.ts';

/** Submits `address` on the sign-in screen, and returns the text of the email that arrives. */
export async function requestSignInEmail(page: Page, server: TestServer, address: string) {
  const findEmail = () => server.emails.find(({ to }) => to === address);
  await page.getByLabel('Email address').fill(address);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect.poll(findEmail).toBeDefined();
  return findEmail().text;
}
