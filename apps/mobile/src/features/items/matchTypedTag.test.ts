import { matchTypedTag } from './matchTypedTag';

const TAGS = ['Travel', 'travel gear', 'food'].map((name) => ({ name, itemCount: 1 }));

it('gives a typed name the spelling of the existing tag', () => {
  expect(matchTypedTag('#TRAVEL', TAGS, [])).toMatchObject({ typedName: 'Travel', isNewName: false });
});

it('reports an unknown name as new', () => {
  expect(matchTypedTag('trav', TAGS, [])).toMatchObject({ typedName: 'trav', isNewName: true });
});

it('refuses a name of 41 characters', () => {
  expect(matchTypedTag('a'.repeat(41), TAGS, [])).toMatchObject({ typedName: null, isTooLong: true });
});

it('does not suggest a selected tag', () => {
  expect(matchTypedTag('trav', TAGS, ['travel']).suggestedNames).toEqual(['travel gear']);
});
