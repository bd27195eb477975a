import type { Embedding } from '../../adapters/ai/aiService.ts';
import { isAnyOf, type Transaction } from '../../database/database.ts';
import { computeSimilarity } from '../indexing/embeddings.ts';
import type { Match } from './findMatches.ts';

/** A question's results are this many of its best keyword matches at most, so that every page has one order. */
export const MAX_ANSWER_COUNT = 100;

/** Orders `matches` by the sum of their share of the best keyword score and their similarity to the question. */
export async function rerankBySimilarity(
  transaction: Transaction,
  matches: Match[],
  questionEmbedding: Embedding,
): Promise<Match[]> {
  const itemIds = matches.map((match) => match.itemId);
  const rows = await transaction
    .selectFrom('itemEmbeddings')
    .select(['itemId', 'embedding'])
    .where(isAnyOf('itemId', itemIds))
    .execute();
  const similarities = new Map(rows.map((row) => [row.itemId, computeSimilarity(questionEmbedding, row.embedding)]));
  // An item without an embedding, such as one in another language, is neither favored nor penalized.
  const meanSimilarity = [...similarities.values()].reduce((sum, value) => sum + value / similarities.size, 0);
  const bestScore = Math.max(...matches.map((match) => match.score));

  return matches
    .map(({ itemId, score }) => ({ itemId, score: score / bestScore + (similarities.get(itemId) ?? meanSimilarity) }))
    .sort((first, second) => second.score - first.score);
}
