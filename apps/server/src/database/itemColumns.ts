import type { ItemTag } from '@save-search/contract';
import { sql } from 'kysely';

// OFFSET 0 fixes the join order. Without current statistics, the planner visits all of the user's tags for each item.
export const itemTagList = sql<ItemTag[]>`(
  SELECT coalesce(json_agg(json_build_object('name', tags.name, 'source', item_tags.source)
                           ORDER BY item_tags.added_at, tags.name_key), '[]')
  FROM item_tags, LATERAL (SELECT name, name_key FROM tags WHERE tags.id = item_tags.tag_id OFFSET 0) AS tags
  WHERE item_tags.item_id = items.id
)`;
