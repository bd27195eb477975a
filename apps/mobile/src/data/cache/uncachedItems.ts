import {
  getItemEndpoint,
  listItemsEndpoint,
  type Item,
  type ItemFilters,
  type ItemKey,
  type ItemListQuery,
  type ItemSummary,
} from '@save-search/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import { getEndpointQueryKey } from '../api/queryClient';
import { EMPTY_ITEM_TEXT, toSyncedItem, type LibraryItem } from '../libraryItem';
import { isInWindow } from './itemOrder';

/** Items outside the window are kept in memory by TanStack Query, in pages under this key. */
export const OLDER_PAGES_KEY = 'olderItemPages';

export type ListSelection = ItemFilters & Pick<ItemListQuery, 'collection'>;

export interface OlderPage {
  items: LibraryItem[];
  nextCursor: string | null;
}

/** Reads the next page of the selected items that are older than `windowStart`. */
export async function fetchOlderPage(
  api: ApiClient,
  selection: ListSelection,
  windowStart: ItemKey,
  cursor: string | null,
): Promise<OlderPage> {
  const windowTime = Date.parse(windowStart.createdAt);
  const endsBeforeWindow = selection.dateTo !== undefined && Date.parse(selection.dateTo) <= windowTime;
  const dateTo = endsBeforeWindow ? selection.dateTo : new Date(windowTime + 1).toISOString();
  const page = await api.callEndpoint(listItemsEndpoint, {
    query: { ...selection, dateTo, cursor: cursor ?? undefined },
  });

  // Imported items can share the timestamp of `windowStart`, so a whole page can lie inside the window.
  const items = page.items.filter((item) => !isInWindow(item, windowStart)).map(toSyncedItem);
  if (items.length === 0 && page.nextCursor !== null) {
    return fetchOlderPage(api, selection, windowStart, page.nextCursor);
  }
  return { items, nextCursor: page.nextCursor };
}

/** Updates the loaded pages without a request: removes `itemIds` from them, then adds `newItems`. */
export function replaceInOlderPages(queryClient: QueryClient, itemIds: string[], newItems: LibraryItem[]): void {
  if (itemIds.length === 0) {
    return;
  }
  const removedIds = new Set(itemIds);
  const replaceInPage = (page: OlderPage, pageIndex: number): OlderPage => ({
    ...page,
    items: [...(pageIndex === 0 ? newItems : []), ...page.items.filter((item) => !removedIds.has(item.id))],
  });
  queryClient.setQueriesData<InfiniteData<OlderPage>>(
    { queryKey: [OLDER_PAGES_KEY] },
    (data) => data && { ...data, pages: data.pages.map(replaceInPage) },
  );
  // A running request for the next page would restore the pages that it started with.
  void queryClient.invalidateQueries({ queryKey: [OLDER_PAGES_KEY], fetchStatus: 'fetching' });
}

/** Moves evicted `items` to the queries in memory, so that an open screen keeps showing them. */
export function moveToQueries(queryClient: QueryClient, items: ItemSummary[]): void {
  const itemIds = items.map((item) => item.id);
  replaceInOlderPages(queryClient, itemIds, items.map(toSyncedItem));
  for (const item of items) {
    const queryKey = getEndpointQueryKey(getItemEndpoint, { params: { id: item.id } });
    queryClient.setQueriesData<Item>({ queryKey }, (data) => ({ ...EMPTY_ITEM_TEXT, ...data, ...item }));
  }
}
