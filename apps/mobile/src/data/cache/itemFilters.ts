import { getTagKey, type ItemFilters, type ItemSummary } from '@save-search/contract';

/** The local equivalent of the server's list filters. */
export function matchesFilters(item: ItemSummary, { tag, type, source, dateFrom, dateTo }: ItemFilters): boolean {
  return (
    (type === undefined || item.type === type) &&
    (source === undefined || item.source === source) &&
    (dateFrom === undefined || Date.parse(item.createdAt) >= Date.parse(dateFrom)) &&
    (dateTo === undefined || Date.parse(item.createdAt) < Date.parse(dateTo)) &&
    (tag === undefined || item.tags.some(({ name }) => getTagKey(name) === getTagKey(tag)))
  );
}
