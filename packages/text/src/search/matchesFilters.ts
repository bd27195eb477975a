import { getTagKey, type ItemFilters, type ItemSummary } from '@save-search/contract';

/** The in-memory equivalent of the server's filter condition. */
export function matchesFilters(item: ItemSummary, { tag, type, source, dateFrom, dateTo }: ItemFilters): boolean {
  return (
    (type === undefined || item.type === type) &&
    (source === undefined || item.source === source) &&
    (dateFrom === undefined || Date.parse(item.createdAt) >= Date.parse(dateFrom)) &&
    (dateTo === undefined || Date.parse(item.createdAt) < Date.parse(dateTo)) &&
    (tag === undefined || item.tags.some(({ name }) => getTagKey(name) === getTagKey(tag)))
  );
}
