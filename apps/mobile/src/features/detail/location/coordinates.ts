import type { ItemSummary } from '@save-search/contract';

/** Five decimals are about one meter. */
const DECIMAL_COUNT = 5;

/** Returns "38.71910, -9.13280" in every locale, because that is the form that maps apps parse. */
export function formatCoordinates({ lat, lng }: Pick<ItemSummary, 'lat' | 'lng'>): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}
