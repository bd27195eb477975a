import { existsSync } from 'node:fs';
import { jest } from '@jest/globals';
import { DELETED_ACCOUNT_RETENTION_DAYS } from '@save-search/contract';
import { fillTables } from '../../../test/fillTables.ts';
import { findTablesContaining, listTables } from '../../../test/tables.ts';
import { createLinkedUser } from '../../../test/testChat.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { DAY_MS, MINUTE_MS } from '../../clock.ts';
import { createMagicLink } from '../auth/magicLinks.ts';

const RETENTION_MS = DELETED_ACCOUNT_RETENTION_DAYS * DAY_MS;
/** These hold migration names, or hashes that expire within a day. */
const TABLES_WITHOUT_USER_DATA = [
  'host_schedules',
  'kysely_migration',
  'kysely_migration_lock',
  'rate_limits',
  'send_buckets',
];

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => jest.restoreAllMocks());

let user: TestUser;

beforeEach(async () => {
  user = await createLinkedUser(server, { plan: 'premium', digestEnabled: true });
});

function deleteAccount() {
  return server.callApi(user, 'DELETE', '/api/v1/account');
}

async function runPurge() {
  server.clock.advanceTime(RETENTION_MS);
  // The queue reads PostgreSQL's time, so its delays do not pass with the test clock.
  await server.runDelayedJobs();
  await server.runSchedules();
}

async function signIn() {
  const { code } = await createMagicLink(server.services, user.email);
  const request = { email: user.email, code, locale: 'en', timezone: 'UTC' };
  return (await server.sendRequest(null, 'POST', '/api/v1/auth/sessions', request)).body;
}

function findUserTables(owner = user) {
  return findTablesContaining(server, [owner.id, owner.email, owner.messengerPhone]);
}

function hasFiles(owner = user) {
  return existsSync(server.services.mediaStore.getPath(owner.id));
}

describe('deleting an account', () => {
  it('revokes the session', async () => {
    await deleteAccount();

    expect((await server.sendRequest(user, 'GET', '/api/v1/account')).status).toBe(401);
  });

  it('revokes the desktop token', async () => {
    const { token } = await server.callApi(user, 'GET', '/api/v1/desktop/token');

    await deleteAccount();

    expect((await server.sendRequest({ sessionToken: token }, 'GET', '/api/v1/desktop/connection')).status).toBe(401);
  });

  it('refuses sign-in', async () => {
    await deleteAccount();

    expect((await signIn()).error.code).toBe('account_deleted');
  });

  it('unlinks WhatsApp', async () => {
    await deleteAccount();

    await server.deliverText(user, 'Buy stamps');

    expect(server.listSentTexts(user)).toEqual(['Link this number in the app first.']);
  });

  it('revokes public links', async () => {
    const publicPath = await server.publishItem(user, (await server.saveNote(user, 'Buy stamps')).id);

    await deleteAccount();

    expect((await server.sendRequest(null, 'GET', publicPath)).status).toBe(404);
  });

  it('queues the cancellation of the subscription', async () => {
    await server.services.database
      .insertInto('billingCustomers')
      .values({ ownerId: user.id, customerId: 'cus_1' })
      .execute();

    await deleteAccount();

    expect(await findTablesContaining(server, ['cus_1'])).toEqual(['billing_customers', '_private_jobs']);
  });

  it('dissolves owned teams', async () => {
    const member = await server.createUser();
    await server.createTeam(user, [member]);

    await deleteAccount();

    expect(await server.listTeams(member)).toEqual([]);
  });

  it("ends memberships in other users' teams", async () => {
    const teamOwner = await server.createUser();
    await server.createTeam(teamOwner, [user]);

    await deleteAccount();

    expect(await server.listTeams(teamOwner)).toMatchObject([{ members: [{ email: teamOwner.email }] }]);
  });

  it('ends the shares with its address', async () => {
    const sender = await server.createUser();
    await server.saveNote(sender, 'Lemon pasta', { tags: ['recipe'] });
    await server.shareTag(sender, 'recipe', { mode: 'people', email: user.email });

    await deleteAccount();

    expect(await server.listTags(sender)).toMatchObject([{ shares: [] }]);
  });

  it('deletes the slugs of its links', async () => {
    const item = await server.saveNote(user, 'Lemon pasta', { tags: ['recipe'] });
    await server.publishItem(user, item.id);
    const { publicSlug } = await server.getItem(user, item.id);
    const { slug } = await server.shareTag(user, 'recipe', { mode: 'link' });

    await deleteAccount();

    expect(await findTablesContaining(server, [publicSlug, slug])).toEqual([]);
  });
});

describe('the purge', () => {
  it('has a fixture with files and a row in every table of user data', async () => {
    await fillTables(server, user);

    const filledTables = await findUserTables();

    const otherTables = (await listTables(server, 'public')).filter((table) => !filledTables.includes(table));
    expect(otherTables).toEqual(TABLES_WITHOUT_USER_DATA);
    expect(filledTables).toContain('_private_jobs');
    expect(hasFiles()).toBe(true);
  });

  it('leaves no row, job or file', async () => {
    await fillTables(server, user);
    await deleteAccount();
    await server.deliverText(user, 'A message after the deletion');

    await runPurge();

    expect(await findUserTables()).toEqual([]);
    expect(hasFiles()).toBe(false);
  });

  it('removes an invitation that is newer than the deletion', async () => {
    const sender = await server.createUser();
    await server.saveNote(sender, 'Lemon pasta', { tags: ['recipe'] });
    await deleteAccount();
    await server.shareTag(sender, 'recipe', { mode: 'people', email: user.email });

    await runPurge();

    expect(await findUserTables()).toEqual([]);
  });

  it("keeps another user's items and files", async () => {
    const otherUser = await createLinkedUser(server);
    await server.saveFile(otherUser, Buffer.from('Lease'), 'lease.txt', 'text/plain');
    await deleteAccount();

    await runPurge();

    expect(await server.listItems(otherUser)).toHaveLength(1);
    expect(hasFiles(otherUser)).toBe(true);
  });

  it('waits for the retention period', async () => {
    await deleteAccount();

    server.clock.advanceTime(RETENTION_MS - MINUTE_MS);
    await server.runSchedules();

    expect(await findUserTables()).toContain('users');
  });

  describe('whose file deletion fails', () => {
    beforeEach(async () => {
      const { mediaStore } = server.services;
      await mediaStore.writeFile(`${user.id}/item/original`, 'Lease');
      await deleteAccount();
      const failingDeletion = jest.spyOn(mediaStore, 'deleteFiles').mockRejectedValue(new Error('EIO'));
      await runPurge();
      failingDeletion.mockRestore();
    });

    afterEach(() => server.runDelayedJobs());

    it('leaves no row except a job', async () => {
      expect(await findUserTables()).toEqual(['_private_jobs']);
    });

    it('deletes the files on a retry', async () => {
      await server.runDelayedJobs();

      expect(hasFiles()).toBe(false);
    });
  });

  it('frees the address for a new account', async () => {
    await deleteAccount();

    await runPurge();

    expect(await signIn()).toMatchObject({ isNewUser: true });
  });
});
