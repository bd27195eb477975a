import { DateTime } from 'luxon';
import { groupReminders } from './groupReminders';

const NOW = DateTime.fromISO('2027-03-10T12:00', { zone: 'Asia/Jakarta' });

it.each([
  ['2027-03-02T23:59+07:00', 'earlier'],
  ['2027-03-09T23:59+07:00', 'lastSevenDays'],
  ['2027-03-10T00:00+07:00', 'today'],
  ['2027-03-11T00:00+07:00', 'tomorrow'],
  ['2027-03-17T23:59+07:00', 'nextSevenDays'],
  ['2027-03-18T00:00+07:00', 'later'],
])('puts a reminder at %s in the section %s', (dueAt, section) => {
  expect(groupReminders([{ dueAt, status: 'scheduled' }], NOW)).toMatchObject([{ section }]);
});

it('lists a cancelled reminder last', () => {
  const reminders = [
    { dueAt: '2027-03-10T15:00+07:00', status: 'cancelled' },
    { dueAt: '2027-04-01T09:00+07:00', status: 'scheduled' },
  ];

  expect(groupReminders(reminders, NOW)).toMatchObject([{ section: 'later' }, { section: 'cancelled' }]);
});
