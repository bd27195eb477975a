import { randomUUID } from 'node:crypto';
import { insertRow } from '../tables.ts';
import type { TestServer } from '../testServer.ts';

/** Marks the owner's data that no share reveals. */
export const PRIVATE_TEXT = 'confidential';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Rows that only the owner may reach. Add one here for each kind of resource that a route's URL names. */
async function createPrivateResources(server: TestServer, ownerId: string) {
  const now = server.clock.getNow();

  async function insertResource(table: string, columns: object) {
    const id = randomUUID();
    await insertRow(server, table, { id, ownerId, ...columns });
    return id;
  }

  const archiveKey = `${ownerId}/archive.md`;
  await server.services.mediaStore.writeFile(archiveKey, PRIVATE_TEXT);
  const privateItemId = await insertResource('items', {
    type: 'photo',
    source: 'app',
    title: PRIVATE_TEXT,
    archiveKey,
    createdAt: now,
    updatedAt: now,
  });
  const tableId = randomUUID();
  return {
    privateItemId,
    reminderId: await insertResource('reminders', { text: PRIVATE_TEXT, dueAt: '2099-01-01' }),
    importId: await insertResource('importJobs', {
      source: 'pocket',
      status: 'done',
      fileName: PRIVATE_TEXT,
      createdAt: now,
    }),
    automationId: await insertResource('automations', { kind: 'receipt', tableId }),
    receiptRowId: await insertResource('receiptRows', {
      tableId,
      itemId: privateItemId,
      savedDate: now,
      merchant: PRIVATE_TEXT,
      currency: 'EUR',
      confidence: 1,
      isRetained: true,
    }),
  };
}

/** The owner's tag "research" is shared with a team and with an invited person. Every user has premium. */
export async function createScenario(server: TestServer) {
  const createUser = () => server.createUser({ plan: 'premium' });
  const [owner, member, removedMember, invitedPerson, stranger] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
    createUser(),
    createUser(),
  ]);

  const item = await server.saveLink(owner, 'https://news.example/', {
    note: PRIVATE_TEXT,
    tags: ['research', PRIVATE_TEXT],
  });
  const { id: teamId } = await server.createTeam(owner, [member, removedMember]);
  const share = await server.shareTag(owner, 'research', { mode: 'team', teamId });
  await server.shareTag(owner, 'research', { mode: 'people', email: invitedPerson.email });
  await server.callApi(owner, 'DELETE', `/api/v1/teams/${teamId}/members/${removedMember.id}`);

  const memberItemIds = [];
  for (const note of ['Sketch', 'Outline']) {
    const { id } = await server.saveNote(member, note);
    await server.addTeamItem(member, share, id);
    memberItemIds.push(id);
  }

  return {
    users: { owner, member, removedMember, invitedPerson, stranger, anonymous: null },
    itemId: item.id,
    tagId: share.tagId,
    privateTagId: (await server.getTag(owner, PRIVATE_TEXT)).id,
    shareId: share.id,
    teamId,
    inviteToken: (await server.listTeams(owner))[0]?.inviteToken,
    memberId: member.id,
    memberItemIds,
    ...(await createPrivateResources(server, owner.id)),
  };
}
