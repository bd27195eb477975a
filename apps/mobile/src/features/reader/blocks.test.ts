import { splitPlainText } from './blocks';

it('splits a long paragraph between sentences without losing text', () => {
  const transcript = 'Call the landlord on Monday. '.repeat(200).trim();

  const passages = splitPlainText(transcript).map(({ source }) => source);

  expect(passages.map((passage) => passage.slice(-7))).toEqual(['Monday.', 'Monday.', 'Monday.']);
  expect(passages.join(' ')).toBe(transcript);
});
