import { sql } from 'kysely';
import type { TaggingRequest } from '../../adapters/ai/aiService.ts';
import type { Database } from '../../database/database.ts';
import { decodeEmbedding } from '../indexing/embeddings.ts';

const MAX_TAG_COUNT = 1000;
const MAX_TAGS_WITH_EXAMPLES = 50;
const MAX_EXAMPLES_PER_TAG = 6;

/**
 * Loads the tags that `ownerId` applied most recently, with the embeddings of their latest items other than
 * `itemId`. AI matches are not examples, so a wrong one does not spread. The cost is independent of the item count.
 */
export async function loadExistingTags(
  database: Database,
  { ownerId, itemId }: { ownerId: string; itemId: string },
): Promise<TaggingRequest['existingTags']> {
  const { rows } = await sql<{ name: string; formerNameKeys: string[]; examples: Buffer[] }>`
    WITH ranked_tags AS (
      SELECT id, name, former_name_keys, row_number() OVER (ORDER BY last_used_at DESC NULLS LAST, name_key) AS rank
      FROM tags, LATERAL (
        SELECT max(added_at) AS last_used_at FROM item_tags WHERE tag_id = tags.id AND source = 'user'
      ) AS last_use
      WHERE owner_id = ${ownerId}
    )
    SELECT name, former_name_keys, ARRAY(
      SELECT embedding
      FROM (
        SELECT item_id FROM item_tags
        WHERE tag_id = ranked_tags.id AND source = 'user' AND item_id <> ${itemId}
          AND ranked_tags.rank <= ${MAX_TAGS_WITH_EXAMPLES}
        ORDER BY added_at DESC
        LIMIT ${MAX_EXAMPLES_PER_TAG}
      ) AS latest_items
      JOIN item_embeddings USING (item_id)
    ) AS examples
    FROM ranked_tags
    ORDER BY rank
    LIMIT ${MAX_TAG_COUNT}
  `.execute(database);
  return rows.map((row) => ({ ...row, examples: row.examples.map(decodeEmbedding) }));
}
