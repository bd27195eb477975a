import { runAsUser } from '../src/database/database.ts';
import type { Notice } from '../src/features/notifications/renderNotice.ts';
import { sendNotifications } from '../src/features/notifications/sendNotifications.ts';
import type { TestUser } from './testClient.ts';
import type { TestServer } from './testServer.ts';

export const REMINDER = { kind: 'reminder', text: 'Renew the passport', itemId: null } satisfies Notice;

/** Sends notices and reads their outcome. The push token of a user's phone is that user's ID. */
export function createNotificationClient(server: TestServer) {
  const { database } = server.services;

  async function notifyUser(user: TestUser, notices: Notice[] = [REMINDER]) {
    const requests = notices.map((notice) => ({ user, notice }));
    await runAsUser(database, user.id, (transaction) => sendNotifications(server.services, transaction, requests));
    await server.runJobs();
  }

  function listNotices(user: TestUser) {
    return server.listSentMessages(user).filter(({ content }) => content.kind !== 'reaction');
  }

  async function listStatuses(user: TestUser) {
    const rows = await database.selectFrom('notifications').select('status').where('ownerId', '=', user.id).execute();
    return rows.map((row) => row.status);
  }

  function registerDevice(user: TestUser, token = user.id) {
    return server.callApi(user, 'PUT', '/api/v1/push-device', { provider: 'fcm', token });
  }

  function listPushes(user: TestUser) {
    return server.push.sentPushes.filter((push) => push.device.token === user.id);
  }

  return { notifyUser, listNotices, listStatuses, registerDevice, listPushes };
}
