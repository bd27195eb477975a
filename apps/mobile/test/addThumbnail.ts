import type { TestServer } from './testServer';

/** Gives `item` a thumbnail file whose content is "pixels". */
export async function addThumbnail(server: TestServer, user: { id: string }, item: { id: string }) {
  const thumbnailKey = `${user.id}/${item.id}/thumbnail`;
  await server.writeMediaFile(thumbnailKey, 'pixels');
  await server.updateItem(item.id, { thumbnailKey });
}
