import { getNextDigestTime } from './digestTimes.ts';

it.each([
  ['keeps the local time when daylight saving starts', '18:00', '2027-03-13T18:01-05:00', '2027-03-14T18:00-04:00'],
  ['keeps the local time when daylight saving ends', '18:00', '2027-11-06T18:01-04:00', '2027-11-07T18:00-05:00'],
  ['moves a skipped time forward', '02:30', '2027-03-13T02:31-05:00', '2027-03-14T03:30-04:00'],
  ['uses a repeated time once', '01:30', '2027-11-07T01:31-04:00', '2027-11-08T01:30-05:00'],
])('%s', (_description, digestTime, sentAt, expectedTime) => {
  const settings = { digestTime, timezone: 'America/New_York', lastSentDate: sentAt.slice(0, 10) };

  expect(getNextDigestTime(settings, new Date(sentAt))).toEqual(new Date(expectedTime));
});
