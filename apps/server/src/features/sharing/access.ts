// Viewers read other users' rows, so their queries run as the tables' owner. This module is their only authorization.
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** What a request presents in order to see items: the slug of a public link, or a signed-in user and a tag. */
export type Viewer =
  | { kind: 'itemLink'; slug: string }
  | { kind: 'tagLink'; slug: string }
  | { kind: 'user'; userId: string; tagId: string };

export function selectTeamIds(userId: string): Expression<string> {
  return sql`(SELECT team_id FROM team_members WHERE user_id = ${userId})`;
}

function selectSharedTagIds(shareCondition: Expression<SqlBool>): Expression<string> {
  return sql`(
    SELECT tag_id FROM tag_shares JOIN users AS sharer ON sharer.id = tag_shares.owner_id
    WHERE sharer.deletion_requested_at IS NULL AND (${shareCondition})
  )`;
}

export function selectLinkedTagId(slug: string): Expression<string> {
  return selectSharedTagIds(sql`slug = ${slug}`);
}

/** The tags that are shared with the user's address or with one of their teams. */
export function selectAccessibleTagIds(userId: string): Expression<string> {
  return selectSharedTagIds(
    sql`tag_shares.email = (SELECT email FROM users WHERE id = ${userId}) OR team_id = ANY(ARRAY${selectTeamIds(userId)})`,
  );
}

/** The approved items of the tag's owner, and the items that members added for a team of `userId`. */
function selectTagItemIds(tagId: string | Expression<string>, userId: string | null): Expression<string> {
  const approvedItemIds = sql`SELECT item_id FROM item_tags WHERE tag_id = ${tagId} AND is_approved`;
  if (userId === null) {
    return sql`(${approvedItemIds})`;
  }
  return sql`(
    ${approvedItemIds} UNION ALL
    SELECT item_id FROM team_items WHERE tag_id = ${tagId} AND team_id IN ${selectTeamIds(userId)}
  )`;
}

const isActiveItem = sql<SqlBool>`
  items.deleted_at IS NULL
  AND EXISTS (SELECT FROM users WHERE users.id = items.owner_id AND users.deletion_requested_at IS NULL)`;

/** A condition on `items` that holds for exactly the rows that `viewer` may see. */
export function buildVisibilityCondition(viewer: Viewer): Expression<SqlBool> {
  switch (viewer.kind) {
    case 'itemLink':
      return sql`${isActiveItem} AND items.public_slug = ${viewer.slug}`;
    case 'tagLink':
      return sql`${isActiveItem} AND items.id IN ${selectTagItemIds(selectLinkedTagId(viewer.slug), null)}`;
    case 'user':
      return sql`
        ${isActiveItem}
        AND ${viewer.tagId}::uuid IN ${selectAccessibleTagIds(viewer.userId)}
        AND items.id IN ${selectTagItemIds(viewer.tagId, viewer.userId)}`;
  }
}

/** Counts the visible items of each row of `tags`, for `userId` or, if that is null, for a link's viewer. */
export function countVisibleItems(userId: string | null): RawBuilder<number> {
  const itemIds = selectTagItemIds(sql.ref('tags.id'), userId);
  return sql`(SELECT count(*)::integer FROM items WHERE ${isActiveItem} AND items.id IN ${itemIds})`;
}
