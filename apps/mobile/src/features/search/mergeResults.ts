import type { ItemSummary, ParsedQuery, SearchPage, SearchResult } from '@save-search/contract';
import type { MatchDescription } from '@save-search/text';

export interface SearchHit {
  item: ItemSummary;
  /** A cached hit reads the item's full text here, so only visible cards call it. */
  describeMatch: () => MatchDescription;
}

export interface CachedResults {
  hits: (SearchHit & { isSynced: boolean })[];
  parsedQuery: ParsedQuery;
}

export interface MergedResults {
  hits: SearchHit[];
  parsedQuery: ParsedQuery;
  totalCount: number;
}

/** This many cached hits fill the screen before the server answers. */
const STABLE_HIT_COUNT = 8;

function toHit({ item, ...match }: SearchResult): SearchHit {
  return { item, describeMatch: () => match };
}

function removeRepeatedItems(hits: SearchHit[]): SearchHit[] {
  const hitsById = new Map<string, SearchHit>();
  for (const hit of hits) {
    hitsById.set(hit.item.id, hitsById.get(hit.item.id) ?? hit);
  }
  return [...hitsById.values()];
}

/**
 * Without an exact match, the cached search corrects typos or drops filters. Those hits are wrong if the server
 * found exact matches among the older items. An empty answer refutes nothing: an edit can still be in the outbox.
 */
function isRefutedByServer(cached: CachedResults, { results, parsedQuery, nextOffset }: SearchPage): boolean {
  const serverIds = new Set(results.map(({ item }) => item.id));
  const isDisjoint = results.length > 0 && cached.hits.every(({ item }) => !serverIds.has(item.id));
  return isDisjoint && (nextOffset === null || parsedQuery.text !== cached.parsedQuery.text);
}

/**
 * The cached hits on screen keep their positions. The server's best results follow them, then the other cached
 * hits, then the server's later pages, so that loading a page only appends.
 */
export function mergeResults(cached: CachedResults, [firstPage, ...laterPages]: SearchPage[]): MergedResults {
  if (!firstPage) {
    return { ...cached, totalCount: cached.hits.length };
  }

  const cachedHits = isRefutedByServer(cached, firstPage) ? cached.hits.filter((hit) => !hit.isSynced) : cached.hits;
  const hits = removeRepeatedItems([
    ...cachedHits.slice(0, STABLE_HIT_COUNT),
    ...firstPage.results.map(toHit),
    ...cachedHits.slice(STABLE_HIT_COUNT),
    ...laterPages.flatMap((page) => page.results.map(toHit)),
  ]);
  return {
    hits,
    parsedQuery: firstPage.total > 0 ? firstPage.parsedQuery : cached.parsedQuery,
    totalCount: Math.max(hits.length, firstPage.total),
  };
}
