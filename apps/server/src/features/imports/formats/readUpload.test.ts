import { buildBookmarks, buildZip, wrapBookmarks } from '../../../../test/importFiles.ts';
import { parseImport, parseRecords } from '../../../../test/parseImport.ts';

const POCKET_HEADER = 'title,url,time_added,tags,status';
const POCKET_CSV = `${POCKET_HEADER}\nCrème,https://example.com/a,1700000000,food|slow food,unread\n`;
const POCKET_RECORD = {
  url: 'https://example.com/a',
  title: 'Crème',
  tagNames: ['food', 'slow food'],
  createdAt: new Date('2023-11-14T22:13:20Z'),
};
const PASSWORDS_CSV = 'Title,URL,Username,Password,Notes,OTPAuth\nBank,https://bank.example,sam,secret,PIN 1234,\n';

describe('CSV files', () => {
  it.each([
    ['its original form', POCKET_CSV],
    ['semicolons', POCKET_CSV.replaceAll(',', ';')],
    ['tabs in UTF-16', Buffer.from(`\uFEFF${POCKET_CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['a byte order mark and CRLF', `\uFEFF${POCKET_CSV.replaceAll('\n', '\r\n')}`],
    ['another spelling of the header', POCKET_CSV.replace(POCKET_HEADER, '"Title","URL","Time Added",TAGS,Status')],
    ['title rows and empty rows', `My links,,,,\n\n${POCKET_CSV}\n,,,,\n`],
    ['a number with separators', POCKET_CSV.replace('1700000000', '"1,700,000,000.00"')],
  ])('reads Pocket CSV with %s', async (_form, content) => {
    expect(await parseImport(content)).toMatchObject({ source: 'pocket', records: [POCKET_RECORD] });
  });

  it('reads the selection, directory and JSON tags of Instapaper', async () => {
    const csv = `URL,Title,Selection,Folder,Timestamp,Tags\nhttps://example.com/a,Tides,The moon,Sea,1700000000,"[""a, b"",""c""]"`;

    expect(await parseImport(csv)).toMatchObject({
      source: 'instapaper',
      records: [{ note: 'The moon', tagNames: ['a, b', 'c'], directories: [{ name: 'Sea', isBuiltIn: false }] }],
    });
  });

  it('reads the note, nested directories and highlights of Raindrop', async () => {
    const csv = `title,note,excerpt,url,folder,tags,created,highlights
Type,Mine,Theirs,https://example.com/a,Design / Type,"a, b",2024-08-16T09:51:12.091Z,"Highlight:One\n\nHighlight:Two"`;

    expect(await parseRecords(csv)).toMatchObject([
      {
        note: 'Mine',
        tagNames: ['a', 'b'],
        directories: [{ name: 'Design' }, { name: 'Type' }],
        highlights: ['One', 'Two'],
        createdAt: new Date('2024-08-16T09:51:12.091Z'),
      },
    ]);
  });

  it.each([
    ['an unclosed quote', '"Cut off,https://exam'],
    ['an unquoted comma', 'Bread,https://example.com/b,c,1700000000,,unread'],
    ['a rounded timestamp', 'Bread,https://example.com/b,1.7E+09,,unread'],
    ['a regional date', 'Bread,https://example.com/b,03/04/2024 10:00,,unread'],
  ])('marks only the row with %s as malformed', async (_fault, row) => {
    expect(await parseRecords(POCKET_CSV + row)).toMatchObject([POCKET_RECORD, { reason: 'malformed_record' }]);
  });

  it.each(['Last', '"Last"', '"Last, too"'])(
    'keeps the rows between an unclosed quote and the title %s',
    async (title) => {
      const rows = ['"Cut off', 'Next', title].map((cell, index) => `${cell},https://example.com/${index},,,unread`);

      expect(await parseRecords([POCKET_HEADER, ...rows].join('\r\n'))).toMatchObject([
        { reason: 'malformed_record', title: rows[0] },
        { title: 'Next', url: 'https://example.com/1' },
        { title: title.replaceAll('"', ''), url: 'https://example.com/2' },
      ]);
    },
  );

  it('keeps a valid cell that starts with a quote and has a line break', async () => {
    const csv = POCKET_CSV.replace('Crème', '"""Hello""\nshe said"');

    expect(await parseRecords(csv)).toMatchObject([{ title: '"Hello"\nshe said' }]);
  });
});

describe('ZIP files', () => {
  it('reads every part of a Pocket export that macOS compressed again', async () => {
    const zip = await buildZip({
      'pocket/part_000000.csv': POCKET_CSV,
      'pocket/part_000001.csv': POCKET_CSV.replace('/a', '/b'),
      '__MACOSX/pocket/._part_000000.csv': POCKET_CSV,
    });

    expect(await parseRecords(zip)).toMatchObject([{ url: 'https://example.com/a' }, { url: 'https://example.com/b' }]);
  });

  it('joins Pocket highlights to their link', async () => {
    const annotations = [{ url: 'https://example.com/a', highlights: [{ quote: 'Whisk' }, { quote: '' }] }];
    const zip = await buildZip({ 'part_0.csv': POCKET_CSV, 'annotations/part_0.json': JSON.stringify(annotations) });

    expect(await parseRecords(zip)).toMatchObject([{ highlights: ['Whisk'] }]);
  });

  it("reads only the bookmarks of Safari's export", async () => {
    const zip = await buildZip({ 'Passwörter.csv': PASSWORDS_CSV, 'Lesezeichen.html': buildBookmarks(1) });

    expect(await parseImport(zip)).toMatchObject({ source: 'bookmarks', records: [{ title: 'Page 0' }] });
  });

  // The offsets are those of the central directory's file header.
  it.each([
    ['zip_too_large', 'declares more than 2 GB', (header) => header.writeUInt32LE(2 ** 31 + 1, 24)],
    ['file_corrupt', 'expands beyond its declared size', (header) => header.writeUInt32LE(10, 24)],
    ['zip_encrypted', 'is encrypted', (header) => header.writeUInt16LE(1, 8)],
  ])('reports %s for an entry that %s', async (code, _fault, editHeader) => {
    const zip = await buildZip({ 'part_0.csv': POCKET_CSV });
    editHeader(zip.subarray(zip.indexOf('PK\x01\x02')));

    await expect(parseImport(zip)).rejects.toMatchObject({ code });
  });

  it('refuses more than 50,000 entries', async () => {
    const zip = await buildZip({ 'part_0.csv': POCKET_CSV });
    const entryCountOffset = zip.indexOf('PK\x05\x06') + 10;
    zip.writeUInt16LE(50_001, entryCountOffset);

    await expect(parseImport(zip)).rejects.toMatchObject({ code: 'zip_too_large' });
  });

  it('reports a truncated file as corrupt', async () => {
    const zip = await buildZip({ 'part_0.csv': POCKET_CSV });

    await expect(parseImport(zip.subarray(0, 80))).rejects.toMatchObject({ code: 'file_corrupt' });
  });
});

it.each([
  ['bookmarks', wrapBookmarks('<DT><A HREF="https://a.example/?fields=title,url,excerpt,slug">Posts</A>')],
  [
    'pocket',
    'title,url,time_added,tags,status\n2025-03-14 10:00 - Keynote: notes,https://a.example/,1700000000,,unread',
  ],
])('detects a %s file whose record resembles another format', async (source, content) => {
  expect(await parseImport(content)).toMatchObject({ source, records: [{ kind: 'link' }] });
});

it('detects a chat whose message resembles a CSV header', async () => {
  expect(await parseImport('3/14/25, 9:06 PM - Alex: add title, id, url, created, excerpt')).toMatchObject({
    source: 'whatsapp',
  });
});

describe('a charset declaration', () => {
  it('applies to an HTML file', async () => {
    const html =
      '<!DOCTYPE NETSCAPE-Bookmark-file-1><META CHARSET=latin1><DL><DT><A HREF="https://a.example/">Crème</A>';

    expect(await parseRecords(Buffer.from(html, 'latin1'))).toMatchObject([{ title: 'Crème' }]);
  });

  it('is only text in a CSV file', async () => {
    const csv = 'title,url,time_added,tags,status\n<meta charset=latin1> Crème,https://a.example/,1700000000,,unread';

    expect(await parseRecords(csv)).toMatchObject([{ title: '<meta charset=latin1> Crème' }]);
  });
});

describe('unusable files', () => {
  it.each([
    ['no_records', 'an empty file', ''],
    ['unknown_format', 'a web page', '<!doctype html><title>News</title><a href="https://example.com">Home</a>'],
    ['unknown_format', 'a password export', PASSWORDS_CSV],
    ['unsupported_encoding', 'CSV in Windows-1252', Buffer.from(POCKET_CSV, 'latin1')],
    ['unsupported_encoding', 'a rare charset', '<!DOCTYPE NETSCAPE-Bookmark-file-1><META CHARSET=iso-2022-kr>'],
    ['ambiguous_date', 'only rounded timestamps', POCKET_CSV.replace('1700000000', '1.7E+09')],
    ['ambiguous_date', 'only regional dates', POCKET_CSV.replace('1700000000', '03/04/2024 10:00')],
    ['ambiguous_date', 'only day numbers', POCKET_CSV.replace('1700000000', '45244.9')],
    ['ambiguous_date', 'only month names', POCKET_CSV.replace('1700000000', '14-Nov-23')],
    ['file_corrupt', 'a row of 6 MB', POCKET_CSV + 'x'.repeat(6_000_000)],
    ['file_corrupt', 'an attribute of 6 MB', wrapBookmarks(`<DT><A HREF="${'x'.repeat(6_000_000)}`)],
    ['file_corrupt', '30,000 nested lists', wrapBookmarks('<DL>'.repeat(30_000))],
  ])('reports %s for %s', async (code, _description, content) => {
    await expect(parseImport(content)).rejects.toMatchObject({ code });
  });

  it('reports spreadsheet_file for an Excel workbook', async () => {
    const workbook = await buildZip({ 'xl/workbook.xml': '<workbook/>' });

    await expect(parseImport(workbook)).rejects.toMatchObject({ code: 'spreadsheet_file' });
  });
});
