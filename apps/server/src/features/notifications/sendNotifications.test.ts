import { randomBytes, randomUUID } from 'node:crypto';
import { revokeSessionEndpoint } from '@save-search/contract';
import { buildFailureBody, postWebhook } from '../../../dev/fakes/webhookRequests.ts';
import { createLinkedUser } from '../../../test/testChat.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { readWebhookFixture } from '../../../test/webhookFixtures.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.ts';
import { runAsUser } from '../../database/database.ts';
import { enqueueOutboundMessages } from './outboundMessages.ts';
import type { Notice } from './renderNotice.ts';
import { reserveThroughputToken } from './sendLimits.ts';
import { sendNotifications } from './sendNotifications.ts';

const RATE_LIMIT_CODE = 130429;
const UNDELIVERABLE_CODE = 131026;
const WINDOW_CLOSED_CODE = 131047;
const REMINDER: Notice = { kind: 'reminder', text: 'Renew the passport', itemId: null };

const server = await startTestServer();
afterAll(server.stop);

let user;
let token: string;

beforeEach(async () => {
  server.services.messenger = server.messenger;
  user = await createLinkedUser(server);
  token = randomBytes(32).toString('hex');
  await registerDevice(user);
});

const registerDevice = (owner: TestUser) =>
  server.callApi(owner, 'PUT', '/api/v1/push-device', { provider: 'fcm', token });
const listPushes = () => server.push.sentPushes.filter((push) => push.device.token === token);
const listNotices = () => server.listSentMessages(user).filter(({ content }) => content.kind !== 'reaction');
const openWindow = () => server.deliverText(user, 'Buy stamps');

async function notifyUser(notices = [REMINDER], recipient: TestUser = user) {
  const requests = notices.map((notice) => ({ user: recipient, notice }));
  await runAsUser(server.services.database, recipient.id, (transaction) =>
    sendNotifications(server.services, transaction, requests),
  );
  await server.runJobs();
}

async function listStatuses() {
  const query = server.services.database.selectFrom('notifications').select('status').where('ownerId', '=', user.id);
  return (await query.execute()).map((row) => row.status);
}

async function reportLateFailure(noticeIndex: number, code: number) {
  const notice = listNotices()[noticeIndex];
  if (!notice) {
    throw new Error(`No notice was sent at index ${noticeIndex}`);
  }
  await postWebhook(server.url, buildFailureBody(notice, code));
  await server.runJobs();
}

describe('content', () => {
  const cases: { notice: Notice; text: string; template: object }[] = [
    {
      notice: REMINDER,
      text: '⏰ Reminder: Renew the passport',
      template: { name: 'reminder_due', parameters: ['Renew the passport'] },
    },
    {
      notice: {
        kind: 'digest',
        itemCount: 3,
        items: [
          { type: 'link', title: 'Dal' },
          { type: 'photo', title: '' },
        ],
      },
      text: 'You saved 3 items in the last 24 hours.\n\n• Dal\n• Photo\n…and 1 more\n\n',
      template: {
        name: 'daily_digest',
        parameters: ['3', expect.stringMatching(/\/library$/)],
        buttonSelectionId: 'digest:stop',
      },
    },
    {
      notice: { kind: 'monthly_summary', month: 'May 2026', receiptCount: 2, totals: '€18.40' },
      text: '*Your receipts for May 2026*\n2 receipts, for a total of €18.40.',
      template: { name: 'monthly_summary', parameters: ['May 2026', '2', '€18.40'] },
    },
    {
      notice: { kind: 'lapse', cancelledReminderCount: 1 },
      text: '1 scheduled reminder was cancelled.',
      template: { name: 'premium_ended', parameters: ['1'] },
    },
  ];

  it.each(cases)('of a $notice.kind is free-form inside the window', async ({ notice, text }) => {
    await openWindow();

    await notifyUser([notice]);

    expect(server.listSentTexts(user)).toEqual([expect.stringContaining(text)]);
  });

  it.each(cases)('of a $notice.kind is a template outside the window', async ({ notice, template }) => {
    await openWindow();
    server.clock.advanceTime(DAY_MS);

    await notifyUser([notice]);

    expect(listNotices()).toMatchObject([{ content: { kind: 'template', languageCode: 'en', ...template } }]);
  });

  it('uses the language code pt_BR for Portuguese', async () => {
    await notifyUser([REMINDER], { ...user, locale: 'pt' });

    expect(listNotices()).toMatchObject([{ content: { languageCode: 'pt_BR' } }]);
  });
});

describe('a refused send', () => {
  it('is retried after a transient error', async () => {
    server.messenger.failNextSends(user.messengerPhone, [RATE_LIMIT_CODE]);
    await notifyUser();

    await server.runDelayedJobs();

    expect(listNotices()).toHaveLength(1);
    expect(await listStatuses()).toEqual(['sent']);
  });

  it('fails after six transient errors', async () => {
    server.messenger.failNextSends(user.messengerPhone, Array(6).fill(RATE_LIMIT_CODE));
    await notifyUser();

    for (let retryCount = 0; retryCount < 5; retryCount += 1) {
      await server.runDelayedJobs();
    }

    expect(await listStatuses()).toEqual(['failed']);
  });

  it("becomes a push with the item's ID after a final error", async () => {
    const item = await server.saveNote(user, 'Passport');
    server.messenger.failNextSends(user.messengerPhone, [UNDELIVERABLE_CODE]);

    await notifyUser([{ ...REMINDER, itemId: item.id }]);

    expect(listPushes()).toMatchObject([{ title: 'Reminder', body: 'Renew the passport', data: { itemId: item.id } }]);
  });
});

describe('a late failure', () => {
  it('moves a notice from sent to failed', async () => {
    await notifyUser();
    expect(await listStatuses()).toEqual(['sent']);

    await reportLateFailure(0, UNDELIVERABLE_CODE);

    expect(await listStatuses()).toEqual(['failed']);
  });

  it('causes one push when it is reported twice', async () => {
    await notifyUser();

    await reportLateFailure(0, UNDELIVERABLE_CODE);
    await reportLateFailure(0, UNDELIVERABLE_CODE);

    expect(listPushes()).toHaveLength(1);
  });

  it('causes one template when the window had closed', async () => {
    await openWindow();
    await notifyUser();

    await reportLateFailure(0, WINDOW_CLOSED_CODE);
    await reportLateFailure(0, WINDOW_CLOSED_CODE);

    expect(listNotices().map(({ content }) => content.kind)).toEqual(['text', 'template']);
    expect(listPushes()).toEqual([]);
  });

  it('of the resent template causes a push', async () => {
    await openWindow();
    await notifyUser();

    await reportLateFailure(0, WINDOW_CLOSED_CODE);
    await reportLateFailure(1, UNDELIVERABLE_CODE);

    expect(listPushes()).toHaveLength(1);
  });

  it("is not overwritten when it precedes the send's response", async () => {
    server.services.messenger = {
      ...server.messenger,
      async sendMessage({ reference }) {
        await postWebhook(server.url, buildFailureBody({ id: 'wamid.EARLY', reference }, UNDELIVERABLE_CODE));
        return 'wamid.EARLY';
      },
    };

    await notifyUser();

    expect(await listStatuses()).toEqual(['failed']);
  });

  it('is acknowledged when its reference is unknown', async () => {
    await expect(postWebhook(server.url, readWebhookFixture('status-failed-131047'))).resolves.toBeUndefined();
  });
});

describe('push', () => {
  beforeEach(() => server.callApi(user, 'DELETE', '/api/v1/messenger/link'));

  it('reaches a user without WhatsApp', async () => {
    await notifyUser();

    expect(listPushes()).toMatchObject([{ data: { kind: 'reminder' } }]);
  });

  it('is retried when the provider is unavailable', async () => {
    server.push.failNextPush(token, { outcome: 'unavailable', reason: 'UNAVAILABLE' });
    await notifyUser();

    await server.runDelayedJobs();

    expect(listPushes()).toHaveLength(1);
  });

  it('stops for an unregistered token', async () => {
    server.push.failNextPush(token, { outcome: 'unregistered' });
    await notifyUser();

    await notifyUser();

    expect(listPushes()).toEqual([]);
  });

  it('continues for a token that was registered again since', async () => {
    server.push.failNextPush(token, { outcome: 'unregistered', unregisteredAt: new Date('2020-01-01') });
    await notifyUser();

    await notifyUser();

    expect(listPushes()).toHaveLength(1);
  });

  it.each([
    ['the token is removed', () => server.callApi(user, 'DELETE', '/api/v1/push-device')],
    ['the user signs out', () => server.callApi(user, revokeSessionEndpoint.method, revokeSessionEndpoint.url)],
    ['another account registers the phone', async () => registerDevice(await server.createUser())],
  ])('stops once %s', async (_description, removeRegistration) => {
    await removeRegistration();

    await notifyUser();

    expect(listPushes()).toEqual([]);
  });
});

describe("a recipient's rate limit", () => {
  it('postpones the notices after a burst, and sends each one once', async () => {
    await notifyUser(Array.from({ length: 60 }, (_, index) => ({ ...REMINDER, text: `Reminder ${index}` })));
    expect(listNotices().length).toBeLessThan(60);

    await server.runDelayedJobs();

    expect(listNotices()).toHaveLength(60);
    expect(await listStatuses()).toEqual(Array(60).fill('sent'));
  });

  it('lets a reminder overtake a backlog of reactions', async () => {
    const content = { kind: 'reaction', messageId: 'wamid.ALBUM', emoji: '✅' } as const;
    const reactions = Array.from({ length: 60 }, () => ({ id: randomUUID(), ownerId: user.id, content }));
    await runAsUser(server.services.database, user.id, (transaction) =>
      enqueueOutboundMessages(transaction, reactions, server.clock.getNow()),
    );
    await server.runJobs();

    await notifyUser();

    expect(listNotices()).toHaveLength(1);
    expect(server.listSentReactions(user).length).toBeLessThan(60);
  });
});

describe('the throughput limit', () => {
  const queryBucket = () => server.services.database.selectFrom('sendBuckets').where('name', '=', 'throughput');

  /** Reserves all tokens of the next `durationMs`, as other workers do. Returns the time of the next free token. */
  async function exhaustBucket(durationMs: number) {
    const { database } = server.services;
    await reserveThroughputToken(database);
    const refilledAt = addMilliseconds(new Date(), durationMs);
    await database.updateTable('sendBuckets').set({ refilledAt }).where('name', '=', 'throughput').execute();
    return refilledAt;
  }

  afterEach(() => server.services.database.deleteFrom('sendBuckets').execute());

  it('spreads 80 concurrent sends over one second', async () => {
    const startTime = await exhaustBucket(HOUR_MS);

    await Promise.all(Array.from({ length: 80 }, () => reserveThroughputToken(server.services.database)));

    const { refilledAt } = await queryBucket().select('refilledAt').executeTakeFirstOrThrow();
    expect(refilledAt.getTime() - startTime.getTime()).toBe(1000);
  });

  it('delays a notice until its token is usable', async () => {
    const roundingMarginMs = 5;
    const tokenTime = await exhaustBucket(500);

    await notifyUser();

    expect(Date.now()).toBeGreaterThan(tokenTime.getTime() - roundingMarginMs);
    expect(listNotices()).toHaveLength(1);
  });
});
