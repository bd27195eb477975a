import { jest } from '@jest/globals';
import { startTestServer } from '../../../test/testServer.ts';
import { ensureSharedFile } from './sharedFiles.ts';

const server = await startTestServer();
afterAll(server.stop);

it('creates one copy for two concurrent viewers', async () => {
  const owner = await server.createUser();
  const { id } = await server.saveNote(owner, 'Coast');
  const item = { id, ownerId: owner.id };
  const file = { key: `${owner.id}/${id}/shared.jpg`, createCopy: jest.fn(async () => Buffer.from('pixels')) };

  await Promise.all([ensureSharedFile(server.services, item, file), ensureSharedFile(server.services, item, file)]);

  expect(file.createCopy).toHaveBeenCalledTimes(1);
});
