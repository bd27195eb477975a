import type { ItemFilters, ItemSummary, SearchCriteria } from '@save-search/contract';
import { sql } from 'kysely';
import type { Embedding } from '../../adapters/ai/aiService.ts';
import { computeDotProduct } from '../../adapters/ai/embeddings/vectors.ts';
import { isAnyOf, runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { computeSimilarity, encodeEmbedding } from '../indexing/embeddings.ts';
import { buildFilterCondition, selectItemSummaries } from '../items/itemQueries.ts';
import { serializeItemSummary } from '../items/serializeItem.ts';
import { findMatches } from './findMatches.ts';
import { embedQuery, planUserSearch } from './interpretQuery.ts';
import { MAX_ANSWER_COUNT } from './rerankBySimilarity.ts';

interface SimilarityQuery {
  embedding: Embedding;
  minSimilarity: number;
}

const MIN_SIMILARITY = 0.43;
const BASELINE_QUERY = 'xqzvw';
const MAX_RELATED_COUNT = 5;
const CANDIDATE_COUNT = 200;
/** Long enough for the first request of a process to load the model. */
const EMBEDDING_TIMEOUT_MS = 8000;

/** Nonsense is fairly similar to many texts, so an item must also be more similar to `text` than `BASELINE_QUERY` is. */
async function buildSimilarityQuery(services: Services, text: string): Promise<SimilarityQuery | null> {
  const embedding = await embedQuery(services, text, EMBEDDING_TIMEOUT_MS);
  if (!embedding) {
    return null;
  }
  const baseline = await embedQuery(services, BASELINE_QUERY, EMBEDDING_TIMEOUT_MS);
  return { embedding, minSimilarity: Math.max(MIN_SIMILARITY, baseline ? computeDotProduct(embedding, baseline) : 0) };
}

/** Returns the IDs of the items that pass `filters` and reach `minSimilarity`, most similar first. */
async function listSimilarItemIds(
  transaction: Transaction,
  { embedding, minSimilarity }: SimilarityQuery,
  { ownerId, filters, excludedIds }: { ownerId: string; filters: ItemFilters; excludedIds: string[] },
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('itemEmbeddings')
    .innerJoin('items', 'items.id', 'itemEmbeddings.itemId')
    .select(['itemId', 'embedding'])
    .where('items.ownerId', '=', ownerId)
    .where('itemEmbeddings.ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where(buildFilterCondition(filters))
    .where(({ not }) => not(isAnyOf('itemId', excludedIds)))
    // The Hamming distance of the sign bits approximates the similarity, which is computed for the nearest rows only.
    .orderBy(sql`bit_count(sign_bits # get_sign_bits(${encodeEmbedding(embedding)}))`)
    .limit(CANDIDATE_COUNT)
    .execute();
  return rows
    .map((row) => ({ itemId: row.itemId, similarity: computeSimilarity(embedding, row.embedding) }))
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ itemId }) => itemId);
}

/** Returns the items that are close to the query in meaning and that `searchItems` does not return for it. */
export async function findRelatedItems(
  services: Services,
  user: User,
  criteria: SearchCriteria,
): Promise<ItemSummary[]> {
  const { plans, parsedQuery, isQuestion } = planUserSearch(services, user, criteria);
  const [preferredPlan] = plans;
  if (!preferredPlan || preferredPlan.keywords.length === 0) {
    return [];
  }
  const similarityQuery = await buildSimilarityQuery(services, parsedQuery.text);
  if (!similarityQuery) {
    return [];
  }

  return runAsUser(services.database, user.id, async (transaction) => {
    const maxMatchCount = isQuestion ? MAX_ANSWER_COUNT : Number.MAX_SAFE_INTEGER;
    const ranking = await findMatches(transaction, plans, { ownerId: user.id, maxMatchCount });
    const similarIds = await listSimilarItemIds(transaction, similarityQuery, {
      ownerId: user.id,
      filters: (ranking?.plan ?? preferredPlan).filters,
      excludedIds: ranking?.matches.map((match) => match.itemId) ?? [],
    });
    const relatedIds = similarIds.slice(0, MAX_RELATED_COUNT);

    const rows = await selectItemSummaries(transaction).where(isAnyOf('id', relatedIds)).execute();
    return rows
      .sort((first, second) => relatedIds.indexOf(first.id) - relatedIds.indexOf(second.id))
      .map((row) => serializeItemSummary(services, row));
  });
}
