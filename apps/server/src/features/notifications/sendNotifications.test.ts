import { buildFailureBody, postWebhook } from '../../../dev/fakes/webhookRequests.ts';
import { createNotificationClient, REMINDER } from '../../../test/notificationClient.ts';
import { createLinkedUser } from '../../../test/testChat.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { readWebhookFixture } from '../../../test/webhookFixtures.ts';
import { DAY_MS } from '../../clock.ts';
import type { Notice } from './renderNotice.ts';

const RATE_LIMIT_CODE = 130429;
const UNDELIVERABLE_CODE = 131026;
const WINDOW_CLOSED_CODE = 131047;

const server = await startTestServer();
const { notifyUser, listNotices, listStatuses, registerDevice, listPushes } = createNotificationClient(server);
afterAll(server.stop);

let user: Awaited<ReturnType<typeof createLinkedUser>>;
beforeEach(async () => {
  server.services.messenger = server.messenger;
  user = await createLinkedUser(server);
  await registerDevice(user);
});

/** A message of the user allows free-form messages for 24 hours. */
function openWindow() {
  return server.deliverText(user, 'Buy stamps');
}

async function reportLateFailure(noticeIndex: number, code: number) {
  const notice = listNotices(user)[noticeIndex];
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

    await notifyUser(user, [notice]);

    expect(server.listSentTexts(user)).toEqual([expect.stringContaining(text)]);
  });

  it.each(cases)('of a $notice.kind is a template outside the window', async ({ notice, template }) => {
    await openWindow();
    server.clock.advanceTime(DAY_MS);

    await notifyUser(user, [notice]);

    expect(listNotices(user)).toMatchObject([{ content: { kind: 'template', languageCode: 'en', ...template } }]);
  });

  it('uses the language code pt_BR for Portuguese', async () => {
    await notifyUser({ ...user, locale: 'pt' });

    expect(listNotices(user)).toMatchObject([{ content: { languageCode: 'pt_BR' } }]);
  });
});

it('marks a notice that WhatsApp accepts as sent', async () => {
  await notifyUser(user);

  expect(await listStatuses(user)).toEqual(['sent']);
});

describe('a refused send', () => {
  it('is retried after a transient error', async () => {
    server.messenger.failNextSends(user.messengerPhone, [RATE_LIMIT_CODE]);
    await notifyUser(user);

    await server.runDelayedJobs();

    expect(listNotices(user)).toHaveLength(1);
    expect(await listStatuses(user)).toEqual(['sent']);
  });

  it('fails after six transient errors', async () => {
    server.messenger.failNextSends(user.messengerPhone, Array(6).fill(RATE_LIMIT_CODE));
    await notifyUser(user);

    await server.runDelayedJobs(5);

    expect(await listStatuses(user)).toEqual(['failed']);
  });

  it("becomes a push with the item's ID after a final error", async () => {
    const item = await server.saveNote(user, 'Passport');
    server.messenger.failNextSends(user.messengerPhone, [UNDELIVERABLE_CODE]);

    await notifyUser(user, [{ ...REMINDER, itemId: item.id }]);

    expect(listPushes(user)).toMatchObject([
      { title: 'Reminder', body: 'Renew the passport', data: { itemId: item.id } },
    ]);
  });
});

describe('a late failure', () => {
  it('moves a notice from sent to failed', async () => {
    await notifyUser(user);

    await reportLateFailure(0, UNDELIVERABLE_CODE);

    expect(await listStatuses(user)).toEqual(['failed']);
  });

  it('causes one push when it is reported twice', async () => {
    await notifyUser(user);

    await reportLateFailure(0, UNDELIVERABLE_CODE);
    await reportLateFailure(0, UNDELIVERABLE_CODE);

    expect(listPushes(user)).toHaveLength(1);
  });

  it('causes one template when the window had closed', async () => {
    await openWindow();
    await notifyUser(user);

    await reportLateFailure(0, WINDOW_CLOSED_CODE);
    await reportLateFailure(0, WINDOW_CLOSED_CODE);

    expect(listNotices(user).map(({ content }) => content.kind)).toEqual(['text', 'template']);
    expect(listPushes(user)).toEqual([]);
  });

  it('of the resent template causes a push', async () => {
    await openWindow();
    await notifyUser(user);

    await reportLateFailure(0, WINDOW_CLOSED_CODE);
    await reportLateFailure(1, UNDELIVERABLE_CODE);

    expect(listPushes(user)).toHaveLength(1);
  });

  it("is not overwritten when it precedes the send's response", async () => {
    server.services.messenger = {
      ...server.messenger,
      async sendMessage({ reference }) {
        await postWebhook(server.url, buildFailureBody({ id: 'wamid.EARLY', reference }, UNDELIVERABLE_CODE));
        return 'wamid.EARLY';
      },
    };

    await notifyUser(user);

    expect(await listStatuses(user)).toEqual(['failed']);
  });

  it('is acknowledged when its reference is unknown', async () => {
    await expect(postWebhook(server.url, readWebhookFixture('status-failed-131047'))).resolves.toBeUndefined();
  });
});
