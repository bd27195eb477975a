import type { ItemFilters, ItemSummary, SearchCriteria } from '@save-search/contract';
import type { Embedding } from '../../adapters/ai/aiService.ts';
import { isAnyOf, runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { buildFilterCondition, selectItemSummaries } from '../items/itemQueries.ts';
import { serializeItemSummary } from '../items/serializeItem.ts';
import { findMatches } from './findMatches.ts';
import { embedQuery, planUserSearch } from './interpretQuery.ts';
import { computeSimilarity, MAX_ANSWER_COUNT } from './similarity.ts';

const MIN_SIMILARITY = 0.4;
const MAX_RELATED_COUNT = 5;
/** Long enough for the first request of a process to load the model. */
const EMBEDDING_TIMEOUT_MS = 8000;

/** Returns the IDs of the items that pass `filters` and reach `MIN_SIMILARITY`, most similar first. */
async function listSimilarItemIds(
  transaction: Transaction,
  embedding: Embedding,
  filters: ItemFilters,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('itemEmbeddings')
    .innerJoin('items', 'items.id', 'itemEmbeddings.itemId')
    .select(['itemId', 'embedding'])
    .where('deletedAt', 'is', null)
    .where(buildFilterCondition(filters))
    .execute();
  return rows
    .map((row) => ({ itemId: row.itemId, similarity: computeSimilarity(embedding, row.embedding) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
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
  const embedding = await embedQuery(services, parsedQuery.text, EMBEDDING_TIMEOUT_MS);
  if (!embedding) {
    return [];
  }

  return runAsUser(services.database, user.id, async (transaction) => {
    const maxMatchCount = isQuestion ? MAX_ANSWER_COUNT : Number.MAX_SAFE_INTEGER;
    const ranking = await findMatches(transaction, plans, { ownerId: user.id, maxMatchCount });
    const matchedIds = new Set(ranking?.matches.map((match) => match.itemId));
    const similarIds = await listSimilarItemIds(transaction, embedding, (ranking?.plan ?? preferredPlan).filters);
    const relatedIds = similarIds.filter((itemId) => !matchedIds.has(itemId)).slice(0, MAX_RELATED_COUNT);

    const rows = await selectItemSummaries(transaction).where(isAnyOf('id', relatedIds)).execute();
    return rows
      .sort((first, second) => relatedIds.indexOf(first.id) - relatedIds.indexOf(second.id))
      .map((row) => serializeItemSummary(services, row));
  });
}
