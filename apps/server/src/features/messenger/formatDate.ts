import type { User } from '../../database/tables/accounts.ts';
import { getRegionalLocale } from '../../regionalLocale.ts';

type DateStyles = Pick<Intl.DateTimeFormatOptions, 'dateStyle' | 'timeStyle'>;

export function formatDate(date: Date, user: Pick<User, 'locale' | 'timezone'>, styles: DateStyles): string {
  return date.toLocaleString(getRegionalLocale(user), { ...styles, calendar: 'gregory', timeZone: user.timezone });
}
