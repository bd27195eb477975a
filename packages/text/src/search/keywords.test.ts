import { listKeywords } from './keywords.ts';

it('gives a word only the joined form of its own group', () => {
  expect(listKeywords('anna@gmail.com', 'en').map(({ spellings }) => spellings)).toEqual([
    ['anna'],
    ['gmail', 'gmailcom'],
    ['com', 'gmailcom'],
  ]);
});

it.each([
  ['en', '"vitamin a"', ['vitamin', 'a']],
  ['de', 'Uber Rechnung', ['uber', 'rechnung']],
  ['de', 'über Rechnungen', ['rechnungen']],
  ['fr', 'recette thé', ['recette', 'the']],
])('finds the %s keywords of %j', (locale, text, expectedWords) => {
  expect(listKeywords(text, locale).map(({ word }) => word)).toEqual(expectedWords);
});
