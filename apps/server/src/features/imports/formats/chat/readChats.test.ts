import fc from 'fast-check';
import { DateTime } from 'luxon';
import { buildZip } from '../../../../../test/importFiles.ts';
import { parseRecords } from '../../../../../test/parseImport.ts';

const ANDROID = '3/14/25, 9:06 PM - Alex: ';
const IOS = '[14/03/2025, 21:06:00] Alex: ';

async function parseDates(transcript, settings) {
  return (await parseRecords(transcript, settings)).map((record) => record.createdAt.toISOString());
}

describe('dates', () => {
  it.each([
    '3/14/25, 9:06\u202FPM - ',
    '14.03.25, 21:06 - ',
    '14.03.25, 9:06 abends - ',
    '14/3/2025, 9:06\u00A0p.\u00A0m. - ',
    '2025-03-14, 9:06 p.m. - ',
    '14.03.25 à 21:06 - ',
    '14-03-2025 21:06 - ',
    '14/03/25 21.06 - ',
    '١٤\u200F/٣\u200F/٢٠٢٥، ٩:٠٦ م - ',
    '\uFEFF[14.03.25, 21:06:00] ',
    '[2025/3/14 下午9:06:00] ',
    '2025. 3. 14. 오후 9:06 - ',
  ])('reads the header %s', async (header) => {
    expect(await parseDates(`${header}Alex: Buy stamps`)).toEqual(['2025-03-14T21:06:00.000Z']);
  });

  it('takes the date order from a later message', async () => {
    const [firstDate] = await parseDates('03/04/25, 09:00 - Alex: One\n13/04/25, 09:00 - Alex: Two');

    expect(firstDate).toBe('2025-04-03T09:00:00.000Z');
  });

  it.each([
    ['en', 'America/New_York', '2025-03-04T14:00:00.000Z'],
    ['en', 'Europe/London', '2025-04-03T08:00:00.000Z'],
    ['de', 'UTC', '2025-04-03T09:00:00.000Z'],
  ])('reads an ambiguous date for %s in %s as %s', async (locale, timezone, expectedDate) => {
    expect(await parseDates('03/04/25, 09:00 - Alex: One', { locale, timezone })).toEqual([expectedDate]);
  });
});

describe('messages', () => {
  it('makes one link for each URL, with the remaining text and tags', async () => {
    expect(await parseRecords(`${ANDROID}Compare https://a.example\u200E\nhttps://b.example #sofa`)).toMatchObject([
      { url: 'https://a.example', note: 'Compare', tagNames: ['sofa'] },
      { url: 'https://b.example', note: 'Compare', tagNames: ['sofa'] },
    ]);
  });

  it('ignores a heading above the first message', async () => {
    expect(await parseRecords(`My notes\n\n${ANDROID}Buy stamps`)).toMatchObject([{ note: 'Buy stamps' }]);
  });

  it('ignores a system message without an author', async () => {
    expect(await parseRecords('3/14/25, 9:05 PM - Messages are encrypted. See https://example.com')).toEqual([]);
  });

  it.each([`${IOS}\u200EMessages and calls are end-to-end encrypted.`, `${ANDROID}You deleted this message`])(
    'skips the notice %s',
    async (line) => {
      expect(await parseRecords(line)).toMatchObject([{ reason: 'system_message' }]);
    },
  );

  it.each([`${ANDROID}location: `, `${IOS}\u200EStandort: `])('reads a location after %s', async (prefix) => {
    const records = await parseRecords(`${prefix}https://maps.google.com/?q=-6.2,106.8`);

    expect(records).toMatchObject([{ kind: 'location', lat: -6.2, lng: 106.8 }]);
  });

  it('removes the label of an edited message', async () => {
    expect(await parseRecords(`${IOS}Stamps \u200E<This message was edited>`)).toMatchObject([{ note: 'Stamps' }]);
  });

  it.each(['Node.js (learn this)', '<div>', `She wrote\n${IOS}Hello`])('keeps the text %s', async (note) => {
    expect(await parseRecords(ANDROID + note)).toMatchObject([{ kind: 'text', note }]);
  });
});

describe('attachments', () => {
  it.each([
    ['IMG-1.jpg', `${ANDROID}IMG-1.jpg (any language)\nLunch #work`, { note: 'Lunch', tagNames: ['work'] }],
    ['März (2).pdf'.normalize('NFD'), `${ANDROID}März (2).pdf (file attached)\nMärz (2).pdf`, { note: '' }],
    [
      '00000004-A b.pdf',
      `\u200E${IOS}A b.pdf • \u200E1 page \u200E<attached: 00000004-A b.pdf>`,
      { fileName: 'A b.pdf', note: '' },
    ],
    ['00000005-PHOTO.jpg', `\u200E${IOS}Lunch \u200E< pièce jointe : 00000005-PHOTO.jpg >`, { note: 'Lunch' }],
    [
      '00000005-PHOTO.jpg',
      `\u200E${IOS}Dinner • 4 people \u200E<attached: 00000005-PHOTO.jpg>`,
      { note: 'Dinner • 4 people' },
    ],
  ])('finds the entry %s', async (entryName, transcript, expectedFields) => {
    const zip = await buildZip({ [entryName]: 'content', 'Chat.txt': transcript });

    expect(await parseRecords(zip)).toMatchObject([{ kind: 'file', file: { sizeBytes: 7 }, ...expectedFields }]);
  });

  it.each([
    `${ANDROID}<Medien ausgeschlossen>`,
    `${ANDROID}IMG-1.jpg (file attached)`,
    `\u200E${IOS}\u200Eimage omitted`,
    `\u200E${IOS}Ticket.pdf • \u200E1 page \u200Edocument omitted`,
    `\u200E${IOS}\u200E<attached: 00000005-PHOTO.jpg>`,
  ])('reports the missing file of %s', async (line) => {
    expect(await parseRecords(line)).toMatchObject([{ reason: 'file_missing' }]);
  });

  it('keeps the caption of a missing file', async () => {
    expect(await parseRecords(`\u200E${IOS}Level 3 \u200Eimage omitted`)).toMatchObject([
      { reason: 'file_missing' },
      { kind: 'text', note: 'Level 3' },
    ]);
  });

  it('treats the attached export of another chat as a file', async () => {
    const zip = await buildZip({ 'Old.txt': `${ANDROID}Hello`, 'Chat.txt': `${ANDROID}Old.txt (file attached)` });

    expect(await parseRecords(zip)).toMatchObject([{ kind: 'file', fileName: 'Old.txt' }]);
  });
});

it('keeps a note in angle brackets', async () => {
  expect(await parseRecords(`${ANDROID}<call mum tomorrow>`)).toMatchObject([{ note: '<call mum tomorrow>' }]);
});

it.each([
  ['रात 9:06', '21:06'],
  ['रात 2:06', '02:06'],
])('reads the Hindi time %s as %s', async (hindiTime, time) => {
  expect(await parseDates(`3/14/25, ${hindiTime} - Alex: A`)).toEqual([`2025-03-14T${time}:00.000Z`]);
});

describe('properties of the chat parser', () => {
  const PARAMETERS = { seed: 8, numRuns: 100 };

  it('returns the text and time of each message, in any header format', async () => {
    const headerFormat = fc.constantFrom(
      'M/d/yy, h:mm a -',
      'dd.MM.yy, HH:mm -',
      'd/M/yyyy HH.mm -',
      'yyyy-MM-dd, h:mm a -',
      '[dd/MM/yyyy, HH:mm:ss]',
      '[M/d/yy, h:mm:ss a]',
    );
    const note = fc.string({ unit: fc.constantFrom(...'ab1 \n:-[]()é日😀') }).map((text) => `x${text}x`);
    const messages = fc.array(fc.record({ note, minutes: fc.nat(2_000_000) }));
    const lineBreak = fc.constantFrom('\n', '\r\n');
    // The 20th shows the date order.
    const start = DateTime.utc(2019, 1, 20, { locale: 'en' });

    const property = fc.asyncProperty(headerFormat, messages, lineBreak, async (format, laterMessages, separator) => {
      const chat = [{ note: 'First', minutes: 0 }, ...laterMessages];
      const lines = chat.map(({ note, minutes }) => `${start.plus({ minutes }).toFormat(format)} Alex: ${note}`);

      expect(await parseRecords(lines.join(separator))).toMatchObject(
        chat.map(({ note, minutes }) => ({ note, createdAt: start.plus({ minutes }).toJSDate() })),
      );
    });

    await fc.assert(property, PARAMETERS);
  });

  it('returns a record for any message text', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom('\u200E', '\n', '<', '>', ' (file attached)', 'https://', 'a.example', '00000001-', '#'),
    );
    const property = fc.asyncProperty(fc.constantFrom(ANDROID, IOS), fc.array(fragment), async (header, fragments) => {
      expect(await parseRecords(header + fragments.join(''))).not.toHaveLength(0);
    });

    await fc.assert(property, PARAMETERS);
  });
});
