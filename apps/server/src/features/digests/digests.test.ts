import { randomUUID } from 'node:crypto';
import { createLinkedUser } from '../../../test/testChat.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import type { NewItemRow } from '../../database/tables/items.ts';
import { sendDueDigests } from './sendDueDigests.ts';

const server = await startTestServer();
afterAll(server.stop);

let user: TestUser;

const updateAccount = (changes: object) => server.callApi(user, 'PATCH', '/api/v1/account', changes);

/** Returns the item count of each digest template. */
function listDigestCounts() {
  return server
    .listSentMessages(user)
    .flatMap(({ content }) => (content.kind === 'template' ? content.parameters[0] : []));
}

async function insertItem(time: string, columns: Partial<NewItemRow> = {}) {
  const createdAt = new Date(time);
  const defaults = { id: randomUUID(), ownerId: user.id, type: 'text', source: 'app', title: 'Note' } as const;
  const row = { ...defaults, status: 'ready', createdAt, updatedAt: createdAt, ...columns } as const;
  await server.services.database.insertInto('items').values(row).execute();
}

describe('a digest at 18:00 in New York', () => {
  beforeEach(async () => {
    user = await createLinkedUser(server, { timezone: 'America/New_York' });
    await updateAccount({ digestEnabled: true, digestTime: '18:00' });
    await server.runSchedulesAt('2027-01-11T08:00-05:00');
  });

  it('lists the saves of the last 24 hours, without imported or deleted items', async () => {
    await server.deliverText(user, 'Buy stamps');
    await insertItem('2027-01-10T18:01-05:00', { title: 'Yesterday evening' });
    await insertItem('2027-01-10T17:59-05:00', { title: 'Too old' });
    await insertItem('2027-01-11T09:00-05:00', { title: 'Imported', source: 'import' });
    await insertItem('2027-01-11T09:00-05:00', { title: 'Deleted', deletedAt: server.clock.getNow() });

    await server.runSchedulesAt('2027-01-11T18:00-05:00');

    expect(server.listSentTexts(user)).toEqual([
      `*Your daily digest*\nYou saved 2 items in the last 24 hours.\n\n• Buy stamps\n• Yesterday evening\n\n${server.url}/library\n\nSend /stop to turn this digest off.`,
    ]);
  });

  it('states the count of all 12 saves in its template', async () => {
    await server.fillLibrary(user, 12);

    await server.runSchedulesAt('2027-01-11T18:00-05:00');

    expect(listDigestCounts()).toEqual(['12']);
  });

  it('is skipped on a day without saves', async () => {
    await server.runSchedulesAt('2027-01-11T18:00-05:00');

    expect(listDigestCounts()).toEqual([]);
  });

  it('is sent on the day after a skipped one', async () => {
    await server.runSchedulesAt('2027-01-11T18:00-05:00');
    await insertItem('2027-01-12T09:00-05:00');
    await server.runSchedulesAt('2027-01-12T18:00-05:00');

    expect(listDigestCounts()).toEqual(['1']);
  });

  describe('with one save', () => {
    beforeEach(() => insertItem('2027-01-11T09:00-05:00'));

    it('is not sent before the local time', async () => {
      await server.runSchedulesAt('2027-01-11T17:59-05:00');

      expect(listDigestCounts()).toEqual([]);
    });

    it('is sent once with several workers', async () => {
      server.clock.setTime('2027-01-11T18:00-05:00');

      await Promise.all([sendDueDigests(server.services), sendDueDigests(server.services)]);
      await server.runSchedules();

      expect(listDigestCounts()).toEqual(['1']);
    });

    it.each([{ digestTime: '21:00' }, { timezone: 'America/Los_Angeles' }])(
      'is not repeated after the change %j',
      async (changes) => {
        await server.runSchedulesAt('2027-01-11T18:00-05:00');

        await updateAccount(changes);
        await server.runSchedules();
        await server.runSchedulesAt('2027-01-11T21:00-05:00');

        expect(listDigestCounts()).toEqual(['1']);
      },
    );

    it('follows a change to an earlier time', async () => {
      await updateAccount({ digestTime: '12:30' });
      await server.runSchedules();

      await server.runSchedulesAt('2027-01-11T12:45-05:00');

      expect(listDigestCounts()).toEqual(['1']);
    });

    it('waits for the next day after a change to a time that has passed', async () => {
      await updateAccount({ digestTime: '12:30' });

      await server.runSchedulesAt('2027-01-11T15:00-05:00');

      expect(listDigestCounts()).toEqual([]);
    });

    it("sends only the current date's digest after days of downtime", async () => {
      await insertItem('2027-01-14T09:00-05:00');
      await insertItem('2027-01-14T09:30-05:00');

      await server.runSchedulesAt('2027-01-14T10:00-05:00');
      await server.runSchedulesAt('2027-01-14T22:00-05:00');

      expect(listDigestCounts()).toEqual(['2']);
    });

    it('is stopped by /stop', async () => {
      await server.deliverText(user, '/stop');

      await server.runSchedulesAt('2027-01-11T18:00-05:00');

      expect(server.listSentTexts(user)).toEqual([expect.stringContaining('Your daily digest is off')]);
    });
  });
});
