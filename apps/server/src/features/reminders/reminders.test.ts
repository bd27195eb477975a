import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createNotificationClient } from '../../../test/notificationClient.ts';
import { createLinkedUser } from '../../../test/testChat.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { sendDueReminders } from './sendDueReminders.ts';

const FRIDAY_NOON = '2027-03-26T12:00:00.000Z';
const DUE_AT = '2027-03-27T09:00:00.000Z';
const LATER_DUE_AT = '2027-03-30T09:00:00.000Z';
const UNDELIVERABLE_CODE = 131026;

const server = await startTestServer();
const { registerDevice, listPushes } = createNotificationClient(server);
afterAll(server.stop);

let user: Awaited<ReturnType<typeof createLinkedUser>>;
beforeEach(async () => {
  server.clock.setTime(FRIDAY_NOON);
  user = await createLinkedUser(server, { plan: 'premium', timezone: 'Europe/Lisbon' });
});

const listSentContents = () => server.listSentMessages(user).map((message) => message.content);
const postReminder = (fields = {}) =>
  server.sendRequest(user, 'POST', '/api/v1/reminders', {
    id: randomUUID(),
    text: 'Call Anna',
    dueAt: DUE_AT,
    ...fields,
  });

/** Returns the reminder's path. */
async function createReminder(fields = {}) {
  return `/api/v1/reminders/${(await postReminder(fields)).body.id}`;
}

describe('API', () => {
  it('lists upcoming reminders soonest first, then past ones', async () => {
    await createReminder({ text: 'Later', dueAt: LATER_DUE_AT });
    await server.callApi(user, 'DELETE', await createReminder({ text: 'Cancelled' }));
    await createReminder({ text: 'Sooner' });

    expect(await server.listReminders(user)).toMatchObject([
      { text: 'Sooner' },
      { text: 'Later' },
      { text: 'Cancelled' },
    ]);
  });

  it('creates one reminder when a request is repeated', async () => {
    const id = randomUUID();

    await Promise.all([postReminder({ id }), postReminder({ id })]);

    expect(await server.listReminders(user)).toEqual([
      { id, itemId: null, itemType: null, text: 'Call Anna', dueAt: DUE_AT, status: 'scheduled' },
    ]);
  });

  it('applies a time that was changed before a retry', async () => {
    const { body } = await postReminder();

    await postReminder({ id: body.id, dueAt: LATER_DUE_AT });

    expect(await server.listReminders(user)).toMatchObject([{ dueAt: LATER_DUE_AT }]);
  });

  it("does not replace another user's reminder with the same ID", async () => {
    const { body } = await postReminder();
    const otherUser = await server.createUser({ plan: 'premium' });

    const response = await server.sendRequest(otherUser, 'POST', '/api/v1/reminders', {
      id: body.id,
      text: 'Other',
      dueAt: DUE_AT,
    });

    expect(response.status).toBe(404);
    expect(await server.listReminders(user)).toEqual([body]);
  });

  it.each([
    ['a past time', { dueAt: '2027-03-26T11:59:00Z' }],
    ['neither text nor item', { text: undefined }],
    ['501 characters', { text: 'a'.repeat(501) }],
  ])('refuses %s', async (_description, fields) => {
    expect((await postReminder(fields)).status).toBe(400);
  });

  it("refuses another user's item", async () => {
    const item = await server.saveNote(await server.createUser(), 'Private');

    expect((await postReminder({ itemId: item.id })).status).toBe(404);
  });

  it('refuses to cancel a sent reminder', async () => {
    const path = await createReminder();
    await server.runSchedulesAt(DUE_AT);

    expect((await server.sendRequest(user, 'DELETE', path)).status).toBe(409);
  });
});

describe.each([
  ['free', { plan: 'free' }],
  ['lapsed', { planExpiresAt: new Date('2027-03-26T11:00:00Z') }],
])('a %s user', (_description, columns) => {
  it('cannot create a reminder', async () => {
    await server.updateUser(user, columns);

    expect((await postReminder()).body.error.code).toBe('premium_required');
  });

  it('cannot reschedule a reminder', async () => {
    const path = await createReminder();
    await server.updateUser(user, columns);

    const response = await server.sendRequest(user, 'PATCH', path, { dueAt: LATER_DUE_AT });

    expect(response.body.error.code).toBe('premium_required');
  });
});

describe('delivery', () => {
  it('sends nothing before the due time', async () => {
    await createReminder();

    await server.runSchedulesAt('2027-03-27T08:59:00Z');

    expect(listSentContents()).toEqual([]);
  });

  it.each([DUE_AT, LATER_DUE_AT])('sends once when the schedule first runs at %s', async (time) => {
    await createReminder();

    await server.runSchedulesAt(time);
    await server.runSchedules();

    expect(listSentContents()).toMatchObject([{ name: 'reminder_due', parameters: ['Call Anna'] }]);
    expect(await server.listReminders(user)).toMatchObject([{ status: 'sent' }]);
  });

  it('does not send a cancelled reminder', async () => {
    await server.callApi(user, 'DELETE', await createReminder());

    await server.runSchedulesAt(DUE_AT);

    expect(listSentContents()).toEqual([]);
  });

  it.each([{ plan: 'free' }, { planExpiresAt: FRIDAY_NOON }, { deletionRequestedAt: FRIDAY_NOON }])(
    'skips a user with %j',
    async (columns) => {
      await createReminder();
      await server.updateUser(user, columns);
      server.clock.setTime(DUE_AT);

      await sendDueReminders(server.services);

      const reminders = server.services.database
        .selectFrom('reminders')
        .select('status')
        .where('ownerId', '=', user.id);
      expect(await reminders.execute()).toEqual([{ status: 'scheduled' }]);
    },
  );

  it('sends a rescheduled reminder again with its new text', async () => {
    const path = await createReminder();
    await server.runSchedulesAt(DUE_AT);

    await server.callApi(user, 'PATCH', path, { text: 'Call Anna again', dueAt: LATER_DUE_AT });
    await server.runSchedulesAt(LATER_DUE_AT);

    expect(listSentContents()).toMatchObject([{ parameters: ['Call Anna'] }, { parameters: ['Call Anna again'] }]);
  });

  it("sends the item's current title and its link", async () => {
    const item = await server.saveNote(user, 'Shakshuka');
    await createReminder({ itemId: item.id, text: undefined });
    await server.editItem(user, item.id, { title: 'Weeknight shakshuka' });

    await server.runSchedulesAt(DUE_AT);

    expect(listSentContents()).toMatchObject([
      { parameters: ['Weeknight shakshuka', `${server.url}/items/${item.id}`] },
    ]);
  });

  it('sends the title without a link after the item is purged', async () => {
    const item = await server.saveNote(user, 'Shakshuka');
    await createReminder({ itemId: item.id, text: undefined });
    await server.editItem(user, item.id, { isDeleted: true });
    await server.callApi(user, 'DELETE', '/api/v1/trash');

    await server.runSchedulesAt(DUE_AT);

    expect(listSentContents()).toMatchObject([{ name: 'reminder_due', parameters: ['Shakshuka'] }]);
  });

  describe('that WhatsApp refuses', () => {
    beforeEach(async () => {
      await registerDevice(user);
      await createReminder();
      server.messenger.failNextSends(user.messengerPhone, [UNDELIVERABLE_CODE]);
      await server.runSchedulesAt(DUE_AT);
    });

    it('marks the reminder as failed', async () => {
      expect(await server.listReminders(user)).toMatchObject([{ status: 'failed' }]);
    });

    it('sends the reminder as a push', () => {
      expect(listPushes(user)).toMatchObject([{ body: 'Call Anna' }]);
    });
  });

  describe('of several batches', () => {
    // The next test would otherwise run these jobs.
    afterEach(() =>
      sql`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`.execute(
        server.services.database,
      ),
    );

    it('queues each reminder once with two workers', async () => {
      const { database } = server.services;
      await sql`INSERT INTO reminders (id, owner_id, text, due_at)
        SELECT gen_random_uuid(), ${user.id}, number::text, ${DUE_AT} FROM generate_series(1, 2100) AS number`.execute(
        database,
      );
      server.clock.setTime(DUE_AT);

      await Promise.all([sendDueReminders(server.services), sendDueReminders(server.services)]);

      const { rows } =
        await sql`SELECT count(*)::integer AS message_count, count(DISTINCT content)::integer AS text_count
        FROM outbound_messages WHERE owner_id = ${user.id}`.execute(database);
      expect(rows).toEqual([{ messageCount: 2100, textCount: 2100 }]);
    });
  });
});
