import { SEARCH_PAGE_SIZE, type SearchPage, type SearchRequest } from '@save-search/contract';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { findMatches } from './findMatches.ts';
import { embedQuery, planUserSearch } from './interpretQuery.ts';
import { readResults } from './readResults.ts';
import { MAX_ANSWER_COUNT, rerankBySimilarity } from './rerankBySimilarity.ts';

const EMBEDDING_TIMEOUT_MS = 1000;

/** Searches the user's items outside Trash. Only a question waits for the embedding model. */
export async function searchItems(services: Services, user: User, request: SearchRequest): Promise<SearchPage> {
  const { offset = 0, limit = SEARCH_PAGE_SIZE } = request;
  const pageEnd = offset + limit;
  const { plans, parsedQuery, isQuestion } = planUserSearch(services, user, request);
  const embedding = isQuestion ? await embedQuery(services, request.q, EMBEDDING_TIMEOUT_MS) : null;

  return runAsUser(services.database, user.id, async (transaction) => {
    const maxMatchCount = isQuestion ? MAX_ANSWER_COUNT : pageEnd;
    const ranking = await findMatches(transaction, plans, { ownerId: user.id, maxMatchCount });
    if (!ranking) {
      return { results: [], parsedQuery, total: 0, nextOffset: null };
    }

    const matches = embedding ? await rerankBySimilarity(transaction, ranking.matches, embedding) : ranking.matches;
    const itemIds = matches.slice(offset, pageEnd).map((match) => match.itemId);
    const total = isQuestion ? matches.length : ranking.total;
    return {
      results: await readResults(services, transaction, { itemIds, terms: ranking.terms, isQuestion }),
      parsedQuery: ranking.plan.parsedQuery,
      total,
      nextOffset: pageEnd < total ? pageEnd : null,
    };
  });
}
