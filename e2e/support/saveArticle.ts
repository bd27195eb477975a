import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../apps/server/test/testClient.ts';
import { createFakePageFetcher } from '../../apps/server/test/fakePageFetcher.ts';
import type { TestServer } from '../../apps/server/test/testServer.ts';
import { expect, PROCESSING_TIMEOUT } from './fixtures.ts';

/** Saves a link whose page is `html`, and resolves with the item when it is ready. */
export async function saveArticle(server: TestServer, user: TestUser, html: string) {
  const url = `https://kitchen.example/${randomUUID()}`;
  // The job workers have a copy of `services`, so they see a change to the fetcher but not its replacement.
  server.services.pageFetcher.fetchPage = createFakePageFetcher({ [url]: { body: html } }).fetchPage;

  const { id } = await server.saveLink(user, url);
  await expect.poll(async () => (await server.getItem(user, id)).status, PROCESSING_TIMEOUT).toBe('ready');
  return server.getItem(user, id);
}
