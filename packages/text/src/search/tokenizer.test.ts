import fc from 'fast-check';
import { findWordRanges } from './highlights.ts';
import { compactText, compactWord, listSearchableWords, splitWords } from './tokenizer.ts';

describe('splitWords', () => {
  it.each([
    ['Crème BRÛLÉE!', ['creme', 'brulee']],
    ['Cafe\u0301', ['cafe']],
    ['Straße IŞIK ışık', ['strasse', 'isik', 'isik']],
    ['oﬃce hand\u00adbook', ['office', 'handbook']],
    ['anna@example.com/invoice_12.pdf', ['anna', 'example', 'com', 'invoice', '12', 'pdf']],
    ['€18,40 or $18.40.', ['18.40', 'or', '18.40']],
    ['1.234,50 1,234.50 Rp 45.000 1,23,456', ['1234.50', '1234.50', 'rp', '45000', '123456']],
    ['14.06.2026', ['14', '06', '2026']],
    ['ज़रूरी किताबें। ४२', ['जरूरी', 'किताबें', '42']],
    ['إِيصَال، فاتـورة ١٨٫٤٠', ['ايصال', 'فاتوره', '18.40']],
    ['東京', ['東', '京']],
    ['pasta🍝❤️', ['pasta', '🍝', '❤']],
    ['a\0b\ud800c', ['a', 'b', 'c']],
  ])('splits %j', (text, expected) => {
    expect(splitWords(text)).toEqual(expected);
  });
});

describe('findWordRanges', () => {
  it.each([
    ['At the Café, later', 'cafe', 'Café'],
    ['The (Wi-Fi) code', 'wifi', 'Wi-Fi'],
    ['McDonald’s menu', 'mcdonalds', 'McDonald’s'],
    ['kitchen.example/best-pasta-ever', 'pasta', 'pasta'],
    ['RentalAgreement.pdf', 'agreement', 'RentalAgreement'],
    ['Total: 18,40 €', '18.40', '18,40'],
    ['Total RM12.50', '12.50', 'RM12.50'],
    ['Total 18.40', '18', '18.40'],
    ['Start the art class', 'art', 'art'],
    ['🎉 هذه فَاتُورَة', 'فاتوره', 'فَاتُورَة'],
  ])('marks in %j the word %j', (text, word, expected) => {
    const markedTexts = findWordRanges(text, [word]).map(({ start, end }) => text.slice(start, end));

    expect(markedTexts).toEqual([expected]);
  });
});

describe('for any text', () => {
  const character = fc.oneof(
    fc.constantFrom(..."aB1 .,-'\\éß½™कि़ة٤東🍝\u0301"),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const anyText = fc.string({ unit: character, maxLength: 40, size: 'max' });
  const assertProperty = (predicate: (text: string) => boolean) =>
    fc.assert(fc.property(anyText, predicate), { seed: 4, numRuns: 1000 });

  it('gives words that need no escaping in a tsquery', () => {
    assertProperty((text) =>
      listSearchableWords(text).every((word) => /^[^\s'\\\0]+$/.test(word) && word.isWellFormed()),
    );
  });

  it('finds the text by each of its own words', () => {
    assertProperty((text) => splitWords(text).every((word) => listSearchableWords(text).includes(word)));
  });

  it('gives the same words in composed and decomposed form', () => {
    assertProperty(
      (text) => splitWords(text.normalize('NFC')).join(' ') === splitWords(text.normalize('NFD')).join(' '),
    );
  });

  it('keeps every searchable word in the compacted text', () => {
    assertProperty((text) => listSearchableWords(text).every((word) => compactText(text).includes(compactWord(word))));
  });

  it('gives ordered ranges that do not overlap', () => {
    assertProperty((text) =>
      findWordRanges(text, listSearchableWords(text)).every(
        ({ start, end }, index, ranges) => start >= (ranges[index - 1]?.end ?? 0) && start < end && end <= text.length,
      ),
    );
  });
});
