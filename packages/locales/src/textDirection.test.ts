import { detectTextDirection, joinMetaParts } from './textDirection.ts';

describe('detectTextDirection', () => {
  it.each([
    ['3 quiet beaches', 'ltr'],
    ['iPhone هو الهاتف الأكثر مبيعًا', 'rtl'],
    ['The word سلام means peace', 'ltr'],
    ['12:30', 'ltr'],
  ])('gives "%s" the direction %s', (text, expected) => {
    expect(detectTextDirection(text)).toBe(expected);
  });
});

describe('joinMetaParts', () => {
  it('adds no mark to left-to-right parts', () => {
    expect(joinMetaParts(['PDF', '3 pages'])).toBe('PDF · 3 pages');
  });

  it('marks every part if one is right-to-left', () => {
    expect(joinMetaParts(['PDF', '3 صفحات'])).toBe('\u200fPDF، \u200f3 صفحات');
  });
});
