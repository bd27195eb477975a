import { DateTime } from 'luxon';
import type { User } from '../../../../database/tables/accounts.ts';
import { getRegionalLocale } from '../../../../regionalLocale.ts';
import type { MessageHeader } from './messageHeader.ts';

/** A transcript states neither its date order nor its time zone. */
export type ChatSettings = Pick<User, 'locale' | 'timezone'>;

/** The index of each unit in `MessageHeader.dateParts`. */
const DATE_ORDERS = {
  DMY: { day: 0, month: 1, year: 2 },
  MDY: { month: 0, day: 1, year: 2 },
  YMD: { year: 0, month: 1, day: 2 },
};
export type DateOrder = keyof typeof DATE_ORDERS;

/** Returns the time on the phone's clock as if it were UTC. The result is invalid if no such date exists. */
export function getWallTime({ dateParts, time }: MessageHeader, order: DateOrder): DateTime {
  const indexes = DATE_ORDERS[order];
  const year = dateParts[indexes.year] ?? 0;
  const date = { year: year < 100 ? 2000 + year : year, month: dateParts[indexes.month], day: dateParts[indexes.day] };
  return DateTime.fromObject({ ...date, ...time }, { zone: 'utc' });
}

function listLikelyOrders(settings: ChatSettings): DateOrder[] {
  const [firstPart] = new Intl.DateTimeFormat(getRegionalLocale(settings)).formatToParts(0);
  return firstPart?.type === 'month' ? ['MDY', 'DMY'] : ['DMY', 'MDY'];
}

/**
 * Selects the order that gives the fewest impossible dates, then the one in which time runs backward least often, and
 * then the order of the user's region.
 */
export async function inferDateOrder(
  headers: AsyncIterable<MessageHeader>,
  settings: ChatSettings,
): Promise<DateOrder> {
  const candidates = listLikelyOrders(settings).map((order) => ({
    order,
    invalidCount: 0,
    reversalCount: 0,
    lastTime: 0,
  }));
  let isYearFirst = true;
  for await (const header of headers) {
    isYearFirst &&= String(header.dateParts[0]).length === 4;
    for (const candidate of candidates) {
      const wallTime = getWallTime(header, candidate.order);
      candidate.invalidCount += wallTime.isValid ? 0 : 1;
      candidate.reversalCount += wallTime.toMillis() < candidate.lastTime ? 1 : 0;
      candidate.lastTime = wallTime.toMillis();
    }
  }
  const [best] = candidates.sort(
    (first, second) => first.invalidCount - second.invalidCount || first.reversalCount - second.reversalCount,
  );
  return best && !isYearFirst ? best.order : 'YMD';
}
