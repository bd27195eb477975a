import { DateTime } from 'luxon';
import { resolveTime } from './resolveTime.ts';

it('dates an item of today in the past when it is just after midnight', () => {
  const now = DateTime.fromISO('2027-01-09T00:10', { zone: 'Europe/Lisbon' });

  expect(resolveTime({ daysAgo: 0, time: '12:00' }, now).toFormat('yyyy-MM-dd HH:mm')).toBe('2027-01-09 00:05');
});

it.each([
  ['2027-06-30', '2026-06-21'],
  ['2027-07-01', '2027-06-21'],
])('on %s, dates an item of last June %s', (today, expectedDate) => {
  expect(resolveTime({ dayOfLastJune: 21, time: '11:00' }, DateTime.fromISO(today)).toISODate()).toBe(expectedDate);
});
