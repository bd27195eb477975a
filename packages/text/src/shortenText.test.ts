import { deriveTitle, deriveUrlTitle, shortenText } from './shortenText.ts';

it('ends a shortened text with a whole word', () => {
  expect(shortenText('Call the landlord on Monday', 16)).toBe('Call the…');
});

it('does not split an emoji', () => {
  expect(shortenText('😀😀😀😀', 6)).toBe('😀😀…');
});

it('derives a title from the first line that has text', () => {
  expect(deriveTitle('\n Shopping list \nmilk\neggs')).toBe('Shopping list');
});

it.each([
  ['Shopping:\n- milk', 'Shopping'],
  ['Courses :\n- lait', 'Courses'],
  ['Weekend in Évora #travel #to-do', 'Weekend in Évora'],
  ['A #pasta recipe', 'A #pasta recipe'],
  ['Room #12', 'Room #12'],
  ['#travel', '#travel'],
])('derives from %j the title %j', (text, expectedTitle) => {
  expect(deriveTitle(text)).toBe(expectedTitle);
});

it('derives a link title from the host and path', () => {
  expect(deriveUrlTitle('https://www.news.example/long-read/?utm_source=chat')).toBe('news.example/long-read');
});
