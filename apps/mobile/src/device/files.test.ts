import { getTemporaryPath } from './files';

it.each([
  ['Lease 2026.pdf', 'temporary/id/Lease 2026.pdf'],
  ['../../library.db', 'temporary/id/.._.._library.db'],
  ['..', 'temporary/id/_'],
  ['', 'temporary/id/_'],
  ['50% off?\n#1.txt', 'temporary/id/50_ off___1.txt'],
])('maps the file name %j to %j', (fileName, expectedPath) => {
  expect(getTemporaryPath('id', fileName)).toBe(expectedPath);
});

it('keeps the extension of a name that exceeds the file system limit', () => {
  expect(getTemporaryPath('id', `${'😀'.repeat(200)}.pdf`)).toBe(`temporary/id/${'😀'.repeat(59)}.pdf`);
});
