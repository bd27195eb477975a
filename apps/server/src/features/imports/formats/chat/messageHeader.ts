import { foldCaseAndAccents } from '@save-search/text';
import { AFTERNOON_PERIODS, MORNING_PERIODS, NIGHT_PERIODS } from './chatWords.ts';

export interface MessageHeader {
  platform: 'ios' | 'android';
  /** The number of characters before the author. */
  length: number;
  /** The three numbers of the date as they are written. Their order depends on the phone's region. */
  dateParts: number[];
  time: { hour: number; minute: number; second: number };
}

/** Matches "3/4/25", "2023-12-20" and "2024. 10. 31." */
const DATE = String.raw`(?<date>\p{Nd}{1,4}[./-] ?\p{Nd}{1,2}[./-] ?\p{Nd}{1,4})\.?`;
/** Matches "9:06", "21.15" and "21:22:39". */
const TIME = String.raw`(?<time>\p{Nd}{1,2}[:.]\p{Nd}{2}(?:[:.]\p{Nd}{2})?)`;
/** Matches the words around a time, such as "à ", "下午" and " p. m." */
const WORDS = String.raw`[\p{L}\p{M}.\s]{0,16}`;
const TIMESTAMP = String.raw`${DATE}[,،]?\s(?<prefix>${WORDS})${TIME}(?<suffix>${WORDS})`;

const HEADER_PATTERNS = [
  // "[07.03.26, 21:22:39] "
  { platform: 'ios', pattern: new RegExp(String.raw`^\[${TIMESTAMP}\]:?\s`, 'u') },
  // "3/4/25, 9:06 PM - "
  { platform: 'android', pattern: new RegExp(String.raw`^${TIMESTAMP}\s[-–]\s`, 'u') },
] as const;

/** Unicode's bidirectional controls and the byte order mark. */
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** At night, "9:06" is before midnight and "2:06" after it. */
const FIRST_EVENING_HOUR = 6;

export function removeDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** "٩:٠٦" gives 9 and 6. */
function parseNumbers(text: string): number[] {
  return foldCaseAndAccents(text).split(/\D+/).map(Number);
}

/** `words` stand before and after the time. Without a day period among them, `hour` is on the 24-hour clock. */
function toHourOfDay(hour: number, words: string[]): number {
  const periods = words.map((word) => word.toLowerCase().replace(/[.\s]/g, ''));
  const hasPeriod = (names: string[]): boolean => periods.some((period) => names.includes(period));
  const isNight = hasPeriod(NIGHT_PERIODS);
  if (hasPeriod(AFTERNOON_PERIODS) || (isNight && hour % 12 >= FIRST_EVENING_HOUR)) {
    return (hour % 12) + 12;
  }
  return hasPeriod(MORNING_PERIODS) || isNight ? hour % 12 : hour;
}

/** Returns undefined if `line`, which has no direction marks, does not start a message. */
export function parseHeader(line: string): MessageHeader | undefined {
  for (const { platform, pattern } of HEADER_PATTERNS) {
    const match = pattern.exec(line);
    if (match) {
      const { date = '', time = '', prefix = '', suffix = '' } = match.groups ?? {};
      const [hour = 0, minute = 0, second = 0] = parseNumbers(time);
      return {
        platform,
        length: match[0].length,
        dateParts: parseNumbers(date),
        time: { hour: toHourOfDay(hour, [prefix, suffix]), minute, second },
      };
    }
  }
  return undefined;
}
