import { createNotificationClient } from '../../../test/notificationClient.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
const { notifyUser, registerDevice, listPushes } = createNotificationClient(server);
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
  await registerDevice(user);
});

describe('push', () => {
  it('reaches a user without WhatsApp', async () => {
    await notifyUser(user);

    expect(listPushes(user)).toMatchObject([{ data: { kind: 'reminder' } }]);
  });

  it('is retried when the provider is unavailable', async () => {
    server.push.failNextPush(user.id, { outcome: 'unavailable', reason: 'UNAVAILABLE' });
    await notifyUser(user);

    await server.runDelayedJobs();

    expect(listPushes(user)).toHaveLength(1);
  });

  it('stops for an unregistered token', async () => {
    server.push.failNextPush(user.id, { outcome: 'unregistered' });
    await notifyUser(user);

    await notifyUser(user);

    expect(listPushes(user)).toEqual([]);
  });

  it('continues for a token that was registered after its unregisteredAt', async () => {
    server.push.failNextPush(user.id, { outcome: 'unregistered', unregisteredAt: new Date('2020-01-01') });
    await notifyUser(user);

    await notifyUser(user);

    expect(listPushes(user)).toHaveLength(1);
  });

  it.each([
    ['the token is removed', () => server.callApi(user, 'DELETE', '/api/v1/push-device')],
    ['the user signs out', () => server.callApi(user, 'DELETE', '/api/v1/auth/sessions/current')],
    ['another account registers the phone', async () => registerDevice(await server.createUser(), user.id)],
  ])('stops once %s', async (_description, removeRegistration) => {
    await removeRegistration();

    await notifyUser(user);

    expect(listPushes(user)).toEqual([]);
  });
});
