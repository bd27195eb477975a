import { randomUUID } from 'node:crypto';
import { createNotificationClient, REMINDER } from '../../../test/notificationClient.ts';
import { createLinkedUser } from '../../../test/testChat.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { addMilliseconds, HOUR_MS } from '../../clock.ts';
import { runAsUser } from '../../database/database.ts';
import { enqueueOutboundMessages } from './outboundMessages.ts';
import { reserveThroughputToken } from './sendLimits.ts';

const server = await startTestServer();
const { notifyUser, listNotices, listStatuses } = createNotificationClient(server);
afterAll(server.stop);

let user: TestUser;
beforeEach(async () => {
  user = await createLinkedUser(server);
});

describe("a recipient's rate limit", () => {
  const BURST = Array.from({ length: 60 }, (_, index) => ({ ...REMINDER, text: `Reminder ${index}` }));
  afterEach(() => server.runDelayedJobs());

  it('postpones the last notices of a burst', async () => {
    await notifyUser(user, BURST);

    expect(listNotices(user).length).toBeGreaterThan(0);
    expect(listNotices(user).length).toBeLessThan(60);
  });

  it('sends each postponed notice once', async () => {
    await notifyUser(user, BURST);

    await server.runDelayedJobs();

    expect(listNotices(user)).toHaveLength(60);
    expect(await listStatuses(user)).toEqual(Array(60).fill('sent'));
  });

  it('sends a reminder before a backlog of reactions', async () => {
    const content = { kind: 'reaction', messageId: 'wamid.ALBUM', emoji: '✅' } as const;
    const reactions = Array.from({ length: 60 }, () => ({ id: randomUUID(), ownerId: user.id, content }));
    await runAsUser(server.services.database, user.id, (transaction) =>
      enqueueOutboundMessages(transaction, reactions, server.clock.getNow()),
    );
    await server.runJobs();

    await notifyUser(user);

    expect(listNotices(user)).toHaveLength(1);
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

    await notifyUser(user);

    expect(Date.now()).toBeGreaterThan(tokenTime.getTime() - roundingMarginMs);
    expect(listNotices(user)).toHaveLength(1);
  });
});
