import type { ItemFilters } from '@save-search/contract';

export interface FilterProps {
  filters: ItemFilters;
  onChange: (filters: ItemFilters) => void;
}
