import { once } from 'node:events';
import { setUpTestServer } from '../../../test/testServer';
import { subscribeToChanges } from './changeSocket';

const server = setUpTestServer();

let user;
let socket;
let unsubscribe;
beforeEach(async () => {
  user = await server.createUser();
  const RealWebSocket = globalThis.WebSocket;
  jest.spyOn(globalThis, 'WebSocket').mockImplementationOnce((url) => (socket = new RealWebSocket(url)));
  await new Promise((resolve) => {
    unsubscribe = subscribeToChanges(server.url, user.sessionToken, resolve);
  });
});

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});

// The callback also runs when the server refuses the token, so these tests observe the socket itself.

it('is accepted by the server', () => {
  expect(socket.readyState).toBe(socket.OPEN);
});

it('receives a save from another source on its first connection', async () => {
  const nextMessage = once(socket, 'message');

  await server.saveNote(user, 'Buy stamps');

  const [message] = await nextMessage;
  expect(String(message)).toBe('changed');
});
