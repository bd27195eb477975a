import type { SharedTag } from '@save-search/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/apiError.ts';
import { countVisibleItems, selectAccessibleTagIds, selectLinkedTagId, selectTeamIds } from './access.ts';

export type PublicTag = Pick<SharedTag, 'name' | 'itemCount'>;

function selectSharedTags(database: Database, userId: string): SelectQueryBuilder<Tables, 'tags' | 'users', SharedTag> {
  const teamList = sql<SharedTag['teams']>`(
    SELECT coalesce(json_agg(json_build_object('id', teams.id, 'name', teams.name) ORDER BY teams.name), '[]')
    FROM tag_shares JOIN teams ON teams.id = team_id
    WHERE tag_id = tags.id AND teams.id IN ${selectTeamIds(userId)}
  )`;
  return database
    .selectFrom('tags')
    .innerJoin('users', 'users.id', 'tags.ownerId')
    .select(['tags.id', 'tags.name', 'users.email as ownerEmail'])
    .select([countVisibleItems(userId).as('itemCount'), teamList.as('teams')])
    .where('tags.id', 'in', selectAccessibleTagIds(userId));
}

export function listSharedTags(database: Database, userId: string): Promise<SharedTag[]> {
  return selectSharedTags(database, userId).orderBy('tags.nameKey').orderBy('users.email').execute();
}

export function getSharedTag(database: Database, userId: string, tagId: string): Promise<SharedTag> {
  return selectSharedTags(database, userId)
    .where('tags.id', '=', tagId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Tag ${tagId} is not shared with the user`));
}

export function getPublicTag(database: Database, slug: string): Promise<PublicTag> {
  return database
    .selectFrom('tags')
    .select(['name', countVisibleItems(null).as('itemCount')])
    .where('id', '=', selectLinkedTagId(slug))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No tag has this slug'));
}
