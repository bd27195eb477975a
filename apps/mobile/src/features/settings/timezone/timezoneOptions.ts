import type { TimezoneOption } from '@save-search/contract';
import { listSearchableWords } from '@save-search/text';

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function getCityName(timezoneName: string): string {
  return timezoneName.slice(timezoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function matchesWords({ name, countryName }: TimezoneOption, queryWords: string[]): boolean {
  const words = listSearchableWords(`${name.replaceAll('_', ' ')} ${countryName ?? ''}`);
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

/** Returns the zones whose region, city or country matches `query`, with those of `pinnedNames` first. */
export function searchTimezones(timezones: TimezoneOption[], query: string, pinnedNames: string[]): TimezoneOption[] {
  const queryWords = listSearchableWords(query);
  const matches = timezones.filter((timezone) => matchesWords(timezone, queryWords));
  return [
    ...matches.filter(({ name }) => pinnedNames.includes(name)),
    ...matches.filter(({ name }) => !pinnedNames.includes(name)),
  ];
}
