import { countWordOccurrences } from '@save-search/text';
import { sql } from 'kysely';
import { isAnyOf, type Transaction } from '../../database/database.ts';

/** Adds 1 to a word's `itemCount` for each occurrence in `addedWords`, and subtracts 1 for each in `removedWords`. */
export async function updateTermCounts(
  transaction: Transaction,
  ownerId: string,
  { addedWords, removedWords }: { addedWords: string[]; removedWords: string[] },
): Promise<void> {
  const differences = countWordOccurrences(addedWords);
  for (const word of removedWords) {
    differences.set(word, (differences.get(word) ?? 0) - 1);
  }
  const changes = [...differences].filter(([, difference]) => difference !== 0);
  if (changes.length === 0) {
    return;
  }

  const { rows: unusedTerms } = await sql<{ word: string }>`
    WITH updated_terms AS (
      INSERT INTO search_terms (owner_id, word, item_count)
      SELECT ${ownerId}, * FROM unnest(
        ${changes.map(([word]) => word)}::text[],
        ${changes.map(([, difference]) => difference)}::integer[]
      )
      ON CONFLICT (owner_id, word) DO UPDATE SET item_count = search_terms.item_count + excluded.item_count
      RETURNING word, item_count
    )
    SELECT word FROM updated_terms WHERE item_count <= 0
  `.execute(transaction);

  if (unusedTerms.length > 0) {
    const unusedWords = unusedTerms.map((term) => term.word);
    await transaction
      .deleteFrom('searchTerms')
      .where('ownerId', '=', ownerId)
      .where(isAnyOf('word', unusedWords))
      .execute();
  }
}
