import { foldCaseAndAccents } from './foldCaseAndAccents.ts';

it.each([
  ['CAFÉ d’Or', "cafe d'or"],
  ['Cafe\u0301', 'cafe'],
  ['فَاتُورَة', 'فاتورة'],
  ['١٢٫٥٠ ४२', '12.50 42'],
])('folds %j to %j', (text, expectedText) => {
  expect(foldCaseAndAccents(text)).toBe(expectedText);
});
