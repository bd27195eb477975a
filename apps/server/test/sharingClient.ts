import { countShareableItems, type Audience, type SharedItem, type Tag, type Team } from '@save-search/contract';
import { runAsUser } from '../src/database/database.ts';
import { addItemTags } from '../src/features/items/itemTags.ts';
import type { Services } from '../src/services.ts';
import { createTestClient, type TestUser } from './testClient.ts';

/** Calls the routes of tags, shares and teams. Tags are identified by name. */
export function createSharingClient(services: Services) {
  const { callApi, getItem, sendRequest } = createTestClient(services);

  async function listTags(user: TestUser): Promise<Tag[]> {
    return (await callApi(user, 'GET', '/api/v1/tags')).tags;
  }

  async function getTag(user: TestUser, name: string) {
    const tag = (await listTags(user)).find((candidate) => candidate.name === name);
    if (!tag) {
      throw new Error(`User ${user.id} has no tag named ${name}`);
    }
    return tag;
  }

  async function listItemTagNames(user: TestUser, itemId: string) {
    return (await getItem(user, itemId)).tags.map((tag) => tag.name);
  }

  /** Returns the response, and does not throw for an error status. */
  async function mergeTag(user: TestUser, name: string, targetName: string, confirmedItemCount = 0) {
    const [source, target] = [await getTag(user, name), await getTag(user, targetName)];
    return sendRequest(user, 'POST', `/api/v1/tags/${source.id}/merge`, { targetTagId: target.id, confirmedItemCount });
  }

  async function shareTag(user: TestUser, name: string, audience: Audience) {
    const tag = await getTag(user, name);
    const body = { audience, confirmedItemCount: countShareableItems(tag) };
    return { ...(await callApi(user, 'POST', `/api/v1/tags/${tag.id}/shares`, body)), tagId: tag.id };
  }

  /** Returns the path of the item's public page. */
  async function publishItem(user: TestUser, itemId: string): Promise<string> {
    const { publicSlug } = await callApi(user, 'PUT', `/api/v1/items/${itemId}/public-link`, { isEnabled: true });
    return `/p/${publicSlug}`;
  }

  async function listTeams(user: TestUser): Promise<Team[]> {
    return (await callApi(user, 'GET', '/api/v1/teams')).teams;
  }

  async function createTeam(owner: TestUser, members: TestUser[] = [], name = 'Studio'): Promise<Team> {
    const team = await callApi(owner, 'POST', '/api/v1/teams', { name });
    for (const member of members) {
      await callApi(member, 'POST', `/api/v1/team-invites/${team.inviteToken}/acceptance`);
    }
    return team;
  }

  async function addTeamItem(user: TestUser, { tagId, teamId }: { tagId: string; teamId: string }, itemId: string) {
    await callApi(user, 'POST', `/api/v1/shared-tags/${tagId}/items`, { teamId, itemIds: [itemId] });
  }

  async function listSharedItems(user: TestUser, tagId: string): Promise<SharedItem[]> {
    return (await callApi(user, 'GET', `/api/v1/shared-tags/${tagId}/items`)).items;
  }

  /** Tags an item as processing or an import does. */
  function addAutomaticTag(user: TestUser, itemId: string, name: string, origin: 'ai' | 'import' = 'ai') {
    return runAsUser(services.database, user.id, (transaction) =>
      addItemTags(transaction, user.id, [{ itemId, name, origin, addedAt: services.clock.getNow() }]),
    );
  }

  return {
    listTags,
    getTag,
    listItemTagNames,
    mergeTag,
    shareTag,
    publishItem,
    listTeams,
    createTeam,
    addTeamItem,
    listSharedItems,
    addAutomaticTag,
  };
}
