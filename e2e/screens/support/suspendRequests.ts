import type { Page } from '@playwright/test';

/**
 * Leaves the API requests that start with the pattern `path` pending.
 * The returned function answers them, and later ones, with status 500.
 */
export async function suspendRequests(page: Page, path: string) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(new RegExp(`/api/v1/${path}`), async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { error: { code: 'internal_error', message: 'Failed' } } });
  });
  return failRequests;
}
