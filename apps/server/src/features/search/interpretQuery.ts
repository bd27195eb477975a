import { setTimeout } from 'node:timers/promises';
import type { ParsedQuery, SearchCriteria } from '@save-search/contract';
import { planSearch, type SearchStrategy } from '@save-search/text';
import type { Embedding } from '../../adapters/ai/aiService.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';

/** Returns `query` as plain keywords if the parser fails. */
function parseUserQuery({ ai, clock, logger }: Services, { locale, timezone }: User, query: string): ParsedQuery {
  try {
    return ai.parseQuery(query, { locale, timezone, now: clock.getNow() });
  } catch (error) {
    logger.warn({ error }, 'Parsing a search query failed');
    return { text: query };
  }
}

export function planUserSearch(services: Services, user: User, criteria: SearchCriteria): SearchStrategy {
  return planSearch(criteria, parseUserQuery(services, user, criteria.q), user.locale);
}

/** Returns null if the model cannot represent `query`, fails, or takes longer than `timeoutMs`. */
export async function embedQuery(
  { ai, logger }: Services,
  query: string,
  timeoutMs: number,
): Promise<Embedding | null> {
  try {
    return await Promise.race([ai.embedText(query), setTimeout(timeoutMs, null, { ref: false })]);
  } catch (error) {
    logger.warn({ error }, 'Embedding a search query failed');
    return null;
  }
}
