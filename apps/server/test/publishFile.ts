import type { TestServer } from './testServer.ts';

/** Saves and processes a file for a new user, then enables its public link. */
export async function publishFile(server: TestServer, content: Buffer, fileName: string, mimeType: string) {
  const owner = await server.createUser();
  const { id: itemId } = await server.saveFile(owner, content, fileName, mimeType);
  await server.runJobs();
  const pagePath = await server.publishItem(owner, itemId);
  return { itemId, pagePath, contentUrl: `${server.url}${pagePath}/${itemId}/content` };
}
