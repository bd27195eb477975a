import { itemFiltersSchema, LOCALES, type Locale } from '@save-search/contract';
import fc from 'fast-check';
import { parseQuery } from './parseQuery.ts';
import { planSearch } from './planSearch.ts';
import { splitWords } from './tokenizer.ts';

/** A Wednesday. */
const now = new Date('2026-09-16T10:00:00Z');
const context = { locale: 'en' as Locale, timezone: 'UTC', now };

function buildRange(firstDay: string, endDay: string) {
  return { dateFrom: `${firstDay}T00:00:00.000Z`, dateTo: `${endDay}T00:00:00.000Z` };
}

const YESTERDAY = buildRange('2026-09-15', '2026-09-16');
const LAST_WEEK = buildRange('2026-09-07', '2026-09-14');
const LAST_JUNE = buildRange('2026-06-01', '2026-07-01');

describe('parseQuery', () => {
  it.each([
    ['receipts from last June', { text: '', tag: 'receipt', ...LAST_JUNE }],
    ['keep receipts', { text: 'keep receipts' }],
    ['voice notes this week', { text: '', type: 'voice', ...buildRange('2026-09-14', '2026-09-21') }],
    ['that pasta link from yesterday', { text: 'pasta', type: 'link', ...YESTERDAY }],
    ['#travel photos 2025', { text: '', tag: 'travel', type: 'photo', ...buildRange('2025-01-01', '2026-01-01') }],
    ['Show me the PDFs I saved last week?', { text: '', type: 'document', ...LAST_WEEK }],
    ["yesterday's notes", { text: '', type: 'text', ...YESTERDAY }],
    ['places in Lisbon', { text: 'Lisbon', type: 'location' }],
    ['#to-do', { text: '', tag: 'to-do' }],
    ['"last week" photos', { text: '"last week"', type: 'photo' }],
  ])('parses %j', (query, expected) => {
    expect(parseQuery(query, context)).toEqual(expected);
  });

  it.each([
    ['this weekend', buildRange('2026-09-19', '2026-09-21')],
    ['last weekend', buildRange('2026-09-12', '2026-09-14')],
  ])('parses %j on a Saturday', (query, expectedRange) => {
    expect(parseQuery(query, { ...context, now: new Date('2026-09-19T10:00:00Z') })).toMatchObject(expectedRange);
  });

  it.each([
    ['قبل يومين', buildRange('2026-09-14', '2026-09-15')],
    ['منذ سنتين', buildRange('2024-01-01', '2025-01-01')],
    ['آخر أسبوعين', buildRange('2026-09-02', '2026-09-17')],
  ])('parses the Arabic dual in %j', (query, expectedRange) => {
    expect(parseQuery(query, { ...context, locale: 'ar' })).toMatchObject(expectedRange);
  });

  it.each([
    ['today', buildRange('2026-09-16', '2026-09-17')],
    ['last month', buildRange('2026-08-01', '2026-09-01')],
    ['from last year', buildRange('2025-01-01', '2026-01-01')],
    ['in the last 3 days', buildRange('2026-09-13', '2026-09-17')],
    ['from the past week', buildRange('2026-09-09', '2026-09-17')],
    ['two weeks ago', buildRange('2026-08-31', '2026-09-07')],
    ['last weekend', buildRange('2026-09-12', '2026-09-14')],
    ['on Friday', buildRange('2026-09-11', '2026-09-12')],
    ['last Wednesday', buildRange('2026-09-09', '2026-09-10')],
    ['this Wednesday', buildRange('2026-09-16', '2026-09-17')],
    ['from June last year', buildRange('2025-06-01', '2025-07-01')],
    ['in May', buildRange('2026-05-01', '2026-06-01')],
    ['in December', buildRange('2025-12-01', '2026-01-01')],
    ['last September', buildRange('2025-09-01', '2025-10-01')],
    ['June 2025', buildRange('2025-06-01', '2025-07-01')],
    ['14th of June', buildRange('2026-06-14', '2026-06-15')],
    ['on Sept 20, 2024', buildRange('2024-09-20', '2024-09-21')],
    ['since March', { dateFrom: '2026-03-01T00:00:00.000Z' }],
    ['after March', { dateFrom: '2026-04-01T00:00:00.000Z' }],
    ['before 2025', { dateTo: '2025-01-01T00:00:00.000Z' }],
  ])('parses the date %j', (phrase, expected) => {
    expect(parseQuery(`pasta ${phrase}`, context)).toEqual({ text: 'pasta', ...expected });
  });

  it.each([
    ['es', 'junio del año pasado'],
    ['pt', 'junho do ano passado'],
    ['fr', "juin de l'année dernière"],
    ['de', 'Juni letzten Jahres'],
    ['it', "giugno dell'anno scorso"],
    ['nl', 'juni vorig jaar'],
    ['id', 'Juni tahun lalu'],
    ['hi', 'पिछले साल जून'],
    ['ar', 'يونيو العام الماضي'],
  ])('parses a month of last year in %s', (locale, query) => {
    expect(parseQuery(query, { ...context, locale })).toEqual({ text: '', ...buildRange('2025-06-01', '2025-07-01') });
  });

  it('reads an English month in another language', () => {
    expect(parseQuery('photos june', { ...context, locale: 'hi' })).toEqual({ text: '', type: 'photo', ...LAST_JUNE });
  });

  it('does not read a Spanish word as an English month', () => {
    expect(parseQuery('fotos del mar', { ...context, locale: 'es' })).toEqual({ text: 'mar', type: 'photo' });
  });

  it("uses the user's time zone, across a daylight saving change", () => {
    const berlinContext = { ...context, timezone: 'Europe/Berlin', now: new Date('2026-03-29T22:30:00Z') };

    expect(parseQuery('yesterday', berlinContext)).toEqual({
      text: '',
      dateFrom: '2026-03-28T23:00:00.000Z',
      dateTo: '2026-03-29T22:00:00.000Z',
    });
  });

  it.each([
    'sat nav',
    'may',
    'sun cream',
    'black friday deals',
    'march madness',
    'tax return 2025',
    'wedding in June 2030',
    'party 31 February',
    '"photo booth"',
    'example.com/photos',
    'C# issue #42',
    'constructor',
    '& | ! :* <-> ()',
    '"',
    '🍝 🎉',
  ])('leaves %j as keywords', (query) => {
    expect(parseQuery(query, context)).toEqual({ text: query });
  });

  describe.each<[Locale, string, string, string]>([
    ['es', 'fotos de pasta de la semana pasada', 'notas de voz de ayer', 'enlaces de junio'],
    ['pt', 'fotos de pasta da semana passada', 'áudios de ontem', 'links de junho'],
    ['fr', 'photos de pasta de la semaine dernière', 'notes vocales d’hier', 'liens de juin dernier'],
    ['de', 'pasta Fotos von letzter Woche', 'Sprachnachrichten von gestern', 'Links vom Juni'],
    ['it', 'foto di pasta della settimana scorsa', 'note vocali di ieri', 'link di giugno'],
    ['nl', "pasta foto's van vorige week", 'spraakberichten van gisteren', 'links uit juni'],
    ['id', 'foto pasta minggu lalu', 'pesan suara kemarin', 'tautan bulan Juni'],
    ['hi', 'पिछले हफ़्ते की pasta तस्वीरें', 'कल के वॉइस नोट', 'जून २०२६ के लिंक'],
    ['ar', 'صور pasta من الأسبوع الماضي', 'رسائل صوتية من امس', 'روابط من يونيو ٢٠٢٦'],
  ])('in %s', (locale, photoQuery, voiceQuery, linkQuery) => {
    it.each([
      [photoQuery, { text: 'pasta', type: 'photo', ...LAST_WEEK }],
      [voiceQuery, { text: '', type: 'voice', ...YESTERDAY }],
      [linkQuery, { text: '', type: 'link', ...LAST_JUNE }],
      ['voice notes from yesterday', { text: '', type: 'voice', ...YESTERDAY }],
    ])('parses %j', (query, expected) => {
      expect(parseQuery(query, { ...context, locale })).toEqual(expected);
    });
  });

  describe('for any query', () => {
    const grammarWord = fc.constantFrom(
      ...'photos voice notes last this week 31 0 june 2025 from since ago de ayer #tag " ? صور कल'.split(' '),
    );
    const query = fc
      .array(fc.oneof(grammarWord, grammarWord, fc.string({ unit: 'binary' })))
      .map((words) => words.join(' '));
    const parsedInput = fc
      .record({ q: query, locale: fc.constantFrom(...LOCALES) })
      .map(({ q, locale }) => ({ q, locale, parsedQuery: parseQuery(q, { ...context, locale }) }));
    const parameters = { seed: 4, numRuns: 500 };

    it('gives valid filters', () => {
      fc.assert(
        fc.property(parsedInput, ({ parsedQuery }) => itemFiltersSchema.safeParse(parsedQuery).success),
        parameters,
      );
    });

    it('gives no empty date range', () => {
      fc.assert(
        fc.property(parsedInput, ({ parsedQuery: { dateFrom, dateTo } }) => !dateFrom || !dateTo || dateFrom < dateTo),
        parameters,
      );
    });

    it('adds no word', () => {
      fc.assert(
        fc.property(parsedInput, ({ q, parsedQuery }) =>
          splitWords(parsedQuery.text).every((word) => splitWords(q).includes(word)),
        ),
        parameters,
      );
    });

    it('gives no plan that matches the whole library', () => {
      fc.assert(
        fc.property(parsedInput, ({ q, parsedQuery, locale }) =>
          planSearch({ q }, parsedQuery, locale).plans.every(
            (plan) => plan.minMatchCount > 0 || Object.values(plan.filters).some(Boolean),
          ),
        ),
        parameters,
      );
    });
  });
});
