import { deriveTitle, deriveUrlTitle } from './deriveTitle.ts';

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
  ['#diet #recipe\n\nLentil soup', 'Lentil soup'],
  ['Lentil soup #diet, #recipe.', 'Lentil soup'],
  [`${'a'.repeat(70)} #diet #recipes-to-try`, 'a'.repeat(70)],
])('derives from %j the title %j', (text, expectedTitle) => {
  expect(deriveTitle(text)).toBe(expectedTitle);
});

it.each([
  ['https://www.news.example/long-read/?utm_source=chat', 'news.example/long-read'],
  ['https://news.example/stra%C3%9Fe', 'news.example/straße'],
  ['https://news.example/caf%E9', 'news.example/caf%E9'],
])('derives from the URL %j the title %j', (url, expectedTitle) => {
  expect(deriveUrlTitle(url)).toBe(expectedTitle);
});
