import type { ItemFilters } from '@save-search/contract';

export interface FilterProps {
  filters: ItemFilters;
  onChange: (filters: ItemFilters) => void;
}

export function hasActiveFilters({ tag, type, source, dateFrom, dateTo }: ItemFilters): boolean {
  return [tag, type, source, dateFrom, dateTo].some(Boolean);
}
