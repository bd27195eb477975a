import { listTypoFragments } from './searchTerms.ts';

/** Lists each deletion, insertion, substitution and transposition. */
function listEdits(word: string) {
  return [...word].flatMap((letter, index) => {
    const before = word.slice(0, index);
    const after = word.slice(index + 1);
    const endings = [after, `x${letter}${after}`, `x${after}`, after.charAt(0) + letter + after.slice(1)];
    return endings.map((ending) => before + ending);
  });
}

describe('listTypoFragments', () => {
  it('leaves out one letter between fragments', () => {
    expect(listTypoFragments('resturant')).toEqual(['res', 'ur', 'nt']);
  });

  it.each([
    ['abcde', listEdits('abcde')],
    ['abcdefgh', listEdits('abcdefgh')],
    ['abcdefghi', listEdits('abcdefghi').flatMap(listEdits)],
    ['abcdefghij', listEdits('abcdefghij').flatMap(listEdits)],
  ])('has a fragment in every correction of %s', (word, corrections) => {
    const fragments = listTypoFragments(word);

    expect(corrections.filter((other) => !fragments.some((fragment) => other.includes(fragment)))).toEqual([]);
  });
});
