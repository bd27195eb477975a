import { createExcerpt } from './excerpt';

it('keeps a short text whole, with its line breaks', () => {
  expect(createExcerpt('CAFÉ AURORA\n2 Coffee', 100, ['cafe'])).toEqual({
    text: 'CAFÉ AURORA\n2 Coffee',
    ranges: [{ start: 0, end: 4 }],
  });
});

it('ends a long text with a whole word', () => {
  expect(createExcerpt('The tenant pays the deposit', 18).text).toBe('The tenant pays…');
});

it('moves to a match that lies beyond the start', () => {
  const { text, ranges } = createExcerpt(`${'Clause '.repeat(200)}deposit is due`, 100, ['deposit']);

  expect(text).toMatch(/^…(Clause )+deposit is due$/);
  expect(text.slice(ranges[0].start, ranges[0].end)).toBe('deposit');
});
