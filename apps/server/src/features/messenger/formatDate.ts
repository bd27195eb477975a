import type { User } from '../../database/tables/accounts.ts';

export function formatDate(date: Date, user: User, dateStyle: 'medium' | 'long'): string {
  return date.toLocaleDateString(user.locale, { dateStyle, timeZone: user.timezone });
}
