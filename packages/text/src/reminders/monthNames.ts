const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
/** "march 21", but not the "march 10" of "3 march 10 am". */
const MONTH_AND_DAY_PATTERN = new RegExp(String.raw`(?<!\d |\d of )\b(${MONTH_NAMES.join('|')}) \d\d(?= |$)`, 'g');

export function isMonthName(translatedWord = ''): boolean {
  return MONTH_NAMES.includes(translatedWord);
}

/** Writes "march 21" as "march 21th". Where the day comes first, chrono-node would read the number as a year. */
export function markDaysAfterMonths(translatedText: string): string {
  return translatedText.replace(MONTH_AND_DAY_PATTERN, '$&th');
}
