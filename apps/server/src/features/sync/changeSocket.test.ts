import { on, once } from 'node:events';
import { sql } from 'kysely';
import WebSocket from 'ws';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { startApi } from '../../http/startApi.ts';

const server = await startTestServer();
const { database } = server.services;
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

const sockets: WebSocket[] = [];
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

async function openSocket(sessionToken: string, serverUrl = server.url) {
  const socket = new WebSocket(`${serverUrl}/api/v1/sync/socket`);
  sockets.push(socket);
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(sessionToken);
  return { closeCode, readEvent: async () => String((await messages.next()).value[0]) };
}

async function subscribeToChanges(serverUrl = server.url) {
  const socket = await openSocket(user.sessionToken, serverUrl);
  await socket.readEvent();
  return socket;
}

describe('with two API instances', () => {
  let otherApi;
  beforeEach(async () => {
    otherApi = await startApi(server.services, { host: '127.0.0.1', port: 0 });
  });
  afterEach(() => otherApi.stop());

  it('announces a save that the other instance received', async () => {
    const socket = await subscribeToChanges(otherApi.url);

    await server.saveNote(user, 'Buy stamps');

    expect(await socket.readEvent()).toBe('changed');
  });
});

it('announces a change of the account', async () => {
  const socket = await subscribeToChanges();

  await server.callApi(user, 'PATCH', '/api/v1/account', { locale: 'pt' });

  expect(await socket.readEvent()).toBe('changed');
});

describe('after the database connection is lost', () => {
  let socket;
  beforeEach(async () => {
    socket = await subscribeToChanges();
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query = 'LISTEN user_changes'
    `.execute(database);
  });

  it('announces a possible change', async () => {
    expect(await socket.readEvent()).toBe('changed');
  });

  it('announces a save that follows the reconnection', async () => {
    await socket.readEvent();

    await server.saveNote(user, 'Buy stamps');

    expect(await socket.readEvent()).toBe('changed');
  });
});

it('closes for an invalid token', async () => {
  const socket = await openSocket('invalid');

  expect(await socket.closeCode).toBe(4401);
});

it('closes when its session is revoked', async () => {
  const socket = await subscribeToChanges();

  await server.callApi(user, 'DELETE', '/api/v1/auth/sessions/current');

  expect(await socket.closeCode).toBe(4401);
});
