import { randomUUID } from 'node:crypto';
import { createMagicLink } from '../src/features/auth/magicLinks.ts';
import { wrapBookmarks } from './importFiles.ts';
import { insertRow } from './tables.ts';
import type { TestUser } from './testClient.ts';
import type { TestServer } from './testServer.ts';

async function fillSharingTables(server: TestServer, user: TestUser, itemId: string) {
  const colleague = await server.createUser();
  await server.saveNote(colleague, 'Office plants', { tags: ['office'] });
  const { id: teamId } = await server.createTeam(colleague, [user]);
  const { tagId } = await server.shareTag(colleague, 'office', { mode: 'team', teamId });
  await server.addTeamItem(user, { tagId, teamId }, itemId);
  await server.shareTag(colleague, 'office', { mode: 'people', email: user.email });
  await server.shareTag(user, 'receipt', { mode: 'link' });
  await server.createTeam(user, [colleague]);
}

/** These rows otherwise need a payment, a scanned receipt, a due reminder, a model or 450 items. */
async function insertRemainingRows(server: TestServer, ownerId: string, receipt: { tableId: string; itemId: string }) {
  const createdAt = server.clock.getNow();
  const subscription = { status: 'paid', billingPeriod: 'yearly', periodEndsAt: createdAt, createdAt };
  const reminderId = randomUUID();
  const rowsByTable = {
    billingCustomers: { customerId: randomUUID() },
    subscriptions: { id: randomUUID(), ...subscription },
    receiptRows: { ...receipt, savedDate: '2027-01-01', currency: 'EUR', confidence: 1 },
    notifications: { id: randomUUID(), kind: 'reminder', createdAt },
    reminders: { id: reminderId, text: 'Pay the rent', dueAt: createdAt },
    messageReminders: { messageId: randomUUID(), reminderId },
    itemEmbeddings: { itemId: receipt.itemId, embedding: Buffer.alloc(512) },
    quotaWarnings: {},
  };
  for (const [table, row] of Object.entries(rowsByTable)) {
    await insertRow(server, table, { ...row, ownerId });
  }
}

/** Gives `user`, who has premium, WhatsApp and the digest, a file, a queued job and a row in each table of user data. */
export async function fillTables(server: TestServer, user: TestUser) {
  const item = await server.saveNote(user, 'Coffee 3.20', { tags: ['receipt', 'draft'] });
  await server.editItem(user, item.id, { editId: randomUUID(), removedTags: ['draft'] });
  await server.saveFile(user, Buffer.from('Lease'), 'lease.txt', 'text/plain');
  await fillSharingTables(server, user, item.id);

  const { id: triggerTagId } = await server.getTag(user, 'receipt');
  const { tableId } = await server.services.database
    .insertInto('automations')
    .values({ ownerId: user.id, kind: 'receipt', triggerTagId })
    .returning('tableId')
    .executeTakeFirstOrThrow();
  const duplicateBookmarks = wrapBookmarks('<DT><A HREF="https://news.example/">News</A>'.repeat(2));
  await server.callApi(user, 'POST', '/api/v1/imports?source=bookmarks', Buffer.from(duplicateBookmarks));
  await server.callApi(user, 'PUT', '/api/v1/push-device', { provider: 'fcm', token: randomUUID() });
  await server.callApi(user, 'POST', '/api/v1/messenger/link-codes');
  await createMagicLink(server.services, user.email);
  await server.deliverText(user, 'Buy stamps');

  // No job runs from here on, so the first save stays a pending file and the second a page capture.
  const desktop = { sessionToken: (await server.callApi(user, 'GET', '/api/v1/desktop/token')).token };
  const save = { url: 'https://news.example/story', html: '<p>A story</p>' };
  await server.callApi(desktop, 'POST', '/api/v1/desktop/items', save);
  await server.callApi(desktop, 'POST', '/api/v1/desktop/items', save);
  await insertRemainingRows(server, user.id, { tableId, itemId: item.id });
}
