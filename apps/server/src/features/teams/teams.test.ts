import pg from 'pg';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

/** The owner shares "research" with the note Brief, and the member has added the note Sketch to it. */
async function createTeamWithItems() {
  const [owner, member] = [await server.createUser(), await server.createUser()];
  const team = await server.createTeam(owner, [member]);
  const brief = await server.saveNote(owner, 'Brief', { tags: ['research'] });
  const share = await server.shareTag(owner, 'research', { mode: 'team', teamId: team.id });
  const sketch = await server.saveNote(member, 'Sketch', { tags: ['drafts'] });
  await server.addTeamItem(member, share, sketch.id);
  return { owner, member, team, share, brief, sketch };
}

type Scenario = Awaited<ReturnType<typeof createTeamWithItems>>;

async function listTitles(user: TestUser, share: { tagId: string }) {
  return (await server.listSharedItems(user, share.tagId)).map((item) => item.title).sort();
}

function joinTeam(user: TestUser, inviteToken: string | null) {
  return server.sendRequest(user, 'POST', `/api/v1/team-invites/${inviteToken}/acceptance`);
}

describe('invitations', () => {
  it('lists a user who joined twice as one member', async () => {
    const { owner, member, team } = await createTeamWithItems();

    await joinTeam(member, team.inviteToken);

    const [{ members }] = await server.listTeams(owner);
    expect(members).toMatchObject([
      { email: owner.email, role: 'owner' },
      { email: member.email, role: 'member' },
    ]);
  });

  it('hides the invite token from a member', async () => {
    const { member } = await createTeamWithItems();

    expect(await server.listTeams(member)).toMatchObject([{ role: 'member', inviteToken: null }]);
  });

  describe('after a regeneration of the token', () => {
    let owner;
    let previousToken;
    beforeEach(async () => {
      owner = await server.createUser();
      const team = await server.createTeam(owner);
      previousToken = team.inviteToken;
      await server.callApi(owner, 'POST', `/api/v1/teams/${team.id}/invite-token`);
    });

    it('serves no page for the previous token', async () => {
      expect((await server.sendRequest(null, 'GET', `/join/${previousToken}`)).status).toBe(404);
    });

    it('refuses the previous token', async () => {
      expect((await joinTeam(await server.createUser(), previousToken)).status).toBe(404);
    });

    it('accepts the new token', async () => {
      const [{ inviteToken }] = await server.listTeams(owner);

      expect((await joinTeam(await server.createUser(), inviteToken)).status).toBe(204);
    });
  });

  it('refuses the link with which a removed member joined', async () => {
    const { owner, member, team } = await createTeamWithItems();

    await server.callApi(owner, 'DELETE', `/api/v1/teams/${team.id}/members/${member.id}`);

    expect((await joinTeam(member, team.inviteToken)).status).toBe(404);
  });
});

describe("a member's item", () => {
  it('is visible to the team', async () => {
    const { owner, share } = await createTeamWithItems();

    expect(await listTitles(owner, share)).toEqual(['Brief', 'Sketch']);
  });

  it("stays out of the tag owner's library", async () => {
    const { owner } = await createTeamWithItems();

    expect(await server.listItems(owner)).toMatchObject([{ title: 'Brief' }]);
  });

  it("is hidden from the tag's link, invited people and other teams", async () => {
    const { owner, share } = await createTeamWithItems();
    const [invitedUser, otherMember] = [await server.createUser(), await server.createUser()];
    const otherTeam = await server.createTeam(owner, [otherMember]);

    const { slug } = await server.shareTag(owner, 'research', { mode: 'link' });
    await server.shareTag(owner, 'research', { mode: 'people', email: invitedUser.email });
    await server.shareTag(owner, 'research', { mode: 'team', teamId: otherTeam.id });

    expect(await server.callApi(null, 'GET', `/t/${slug}`)).not.toContain('Sketch');
    expect(await listTitles(invitedUser, share)).toEqual(['Brief']);
    expect(await listTitles(otherMember, share)).toEqual(['Brief']);
  });

  it("cannot be another user's private item", async () => {
    const { owner, member, share } = await createTeamWithItems();
    const diary = await server.saveNote(owner, 'Diary');

    await expect(server.addTeamItem(member, share, diary.id)).rejects.toThrow('returned 404');
  });

  it('is detached when the member leaves', async () => {
    const { owner, member, team, share } = await createTeamWithItems();

    await server.callApi(member, 'DELETE', `/api/v1/teams/${team.id}/membership`);

    expect(await listTitles(owner, share)).toEqual(['Brief']);
  });

  it('stays in the library of a member who leaves', async () => {
    const { member, team } = await createTeamWithItems();

    await server.callApi(member, 'DELETE', `/api/v1/teams/${team.id}/membership`);

    expect(await server.listItems(member)).toMatchObject([{ title: 'Sketch' }]);
  });
});

it("ends a removed member's shares with the team", async () => {
  const { owner, member, team } = await createTeamWithItems();
  await server.shareTag(member, 'drafts', { mode: 'team', teamId: team.id });

  await server.callApi(owner, 'DELETE', `/api/v1/teams/${team.id}/members/${member.id}`);

  const { sharedTags } = await server.callApi(owner, 'GET', '/api/v1/shared-tags');
  expect(sharedTags).toMatchObject([{ name: 'research', itemCount: 1, teams: [{ name: 'Studio' }] }]);
});

describe("a member's connected app", () => {
  const changes: Record<string, (scenario: Scenario) => Promise<unknown>> = {
    'removes the member': ({ owner, team, member }) =>
      server.callApi(owner, 'DELETE', `/api/v1/teams/${team.id}/members/${member.id}`),
    'renames the team': ({ owner, team }) =>
      server.callApi(owner, 'PATCH', `/api/v1/teams/${team.id}`, { name: 'Lab' }),
    'deletes the team': ({ owner, team }) => server.callApi(owner, 'DELETE', `/api/v1/teams/${team.id}`),
    'deletes the shared tag': ({ owner, share }) => server.callApi(owner, 'DELETE', `/api/v1/tags/${share.tagId}`),
    "removes the member's item": ({ owner, share, sketch }) =>
      server.callApi(owner, 'DELETE', `/api/v1/shared-tags/${share.tagId}/items/${sketch.id}`),
    "invites the member's address": ({ owner, member }) =>
      server.shareTag(owner, 'research', { mode: 'people', email: member.email }),
    'deletes their account': ({ owner }) => server.callApi(owner, 'DELETE', '/api/v1/account'),
  };

  async function listNotifiedUserIds(applyChange: () => Promise<unknown>) {
    const userIds: unknown[] = [];
    const connection = new pg.Client(server.services.settings.databaseUrl);
    connection.on('notification', ({ payload }) => userIds.push(payload));
    await connection.connect();
    try {
      await connection.query('LISTEN user_changes');
      await applyChange();
      // PostgreSQL delivers the pending notifications before it completes a query.
      await connection.query('SELECT');
    } finally {
      await connection.end();
    }
    return userIds;
  }

  it.each(Object.entries(changes))('is notified when the owner %s', async (_description, applyChange) => {
    const scenario = await createTeamWithItems();

    expect(await listNotifiedUserIds(() => applyChange(scenario))).toContain(scenario.member.id);
  });
});
