import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../apps/server/test/testServer.ts';
import { pressButton } from './controls.ts';

export async function waitForEmail(server: TestServer, address: string) {
  const findEmail = () => server.emails.find(({ to }) => to === address);
  await expect.poll(findEmail).toBeDefined();
  return findEmail();
}

/** Submits `address` on the sign-in screen, and returns the text of the email that arrives. */
export async function requestSignInEmail(page: Page, server: TestServer, address: string) {
  await page.getByLabel('Email address').fill(address);
  await pressButton(page, 'Email me a sign-in link');
  return (await waitForEmail(server, address)).text;
}
