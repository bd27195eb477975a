import sharp from 'sharp';
import type { RecognizedText } from '../aiService.ts';
import { createTextRecognizer } from './textRecognizer.ts';

const LINES = ['Harbour ferry timetable', 'Boats leave every morning'];
const EXPECTED_TEXT = 'Harbour ferry timetable\nBoats leave every morning';

const recognizer = createTextRecognizer();
afterAll(() => recognizer.close());

function drawLines(lines: string[], { color = 'black', top = 80, fontSize = 32 } = {}) {
  return lines
    .map((line, index) => `<text x="40" y="${top + index * 60}" font-size="${fontSize}" fill="${color}">${line}</text>`)
    .join('');
}

function renderImage(content: string, background = 'white') {
  const svg = `<svg width="600" height="400" font-family="sans-serif"><rect width="600" height="400" fill="${background}"/>${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

function recognizeEnglish(image: Buffer) {
  return recognizer.recognizeText(image, { locale: 'en' });
}

function findWordAt({ wordBoxes }: RecognizedText, x: number, y: number) {
  return wordBoxes.find(({ left, top, width, height }) => x > left && x < left + width && y > top && y < top + height)
    ?.text;
}

describe('recognizeText', () => {
  it.each([
    ['black on white', 'black', 'white'],
    ['a dark-mode screenshot', '#e8e8e8', '#121212'],
    ['faded print', '#dcdcdc', 'white'],
    ['a transparent background', 'black', 'none'],
  ])('reads %s', async (_name, color, background) => {
    const image = await renderImage(drawLines(LINES, { color }), background);

    expect((await recognizeEnglish(image)).text).toBe(EXPECTED_TEXT);
  });

  it('reads text that a shadow crosses', async () => {
    const shadow =
      '<filter id="soft"><feGaussianBlur stdDeviation="25"/></filter><rect x="220" y="-200" width="900" height="900" opacity="0.65" filter="url(#soft)"/>';
    const image = await renderImage(drawLines(LINES) + shadow);

    expect((await recognizeEnglish(image)).text).toBe(EXPECTED_TEXT);
  });

  it('reads both the dark and the light text of a chat screenshot', async () => {
    const bubble = '<rect x="10" y="220" width="480" height="100" rx="20" fill="#0a5fd0"/>';
    const image = await renderImage(
      drawLines(LINES) + bubble + drawLines(['Bring your passport'], { color: 'white', top: 280 }),
    );

    expect((await recognizeEnglish(image)).text).toBe(`${EXPECTED_TEXT}\nBring your passport`);
  });

  it('reads a sign with one large word', async () => {
    const image = await renderImage(drawLines(['EXIT'], { color: 'white', top: 260, fontSize: 200 }), '#0a6b35');

    expect((await recognizeEnglish(image)).text).toBe('EXIT');
  });

  it.each([-12, 90, 180, 277])('reads a photo rotated by %i degrees', async (degrees) => {
    const image = await sharp(await renderImage(drawLines(LINES)))
      .rotate(degrees, { background: 'white' })
      .toBuffer();

    expect((await recognizeEnglish(image)).text).toBe(EXPECTED_TEXT);
  });

  it('keeps a label and its distant amount on one line', async () => {
    const image = await renderImage(
      `${drawLines(['Harbour Bakery', 'Total'])}<text x="450" y="140" font-size="32">18.40</text>`,
    );

    expect((await recognizeEnglish(image)).text).toBe('Harbour Bakery\nTotal 18.40');
  });

  it('locates words in a photo whose text runs sideways', async () => {
    const image = await sharp(await renderImage(drawLines(LINES)))
      .rotate(90)
      .toBuffer();

    const result = await recognizeEnglish(image);

    expect([findWordAt(result, 0.83, 0.15), findWordAt(result, 0.68, 0.15)]).toEqual(['Harbour', 'Boats']);
  });

  it('locates words after applying the EXIF orientation', async () => {
    const image = await sharp(await renderImage(drawLines(LINES)))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const result = await recognizeEnglish(image);

    expect([findWordAt(result, 0.15, 0.17), findWordAt(result, 0.15, 0.32)]).toEqual(['Harbour', 'Boats']);
  });

  it.each([
    ['a blank image', ''],
    [
      'a texture',
      '<filter id="noise"><feTurbulence baseFrequency="0.08" numOctaves="3"/></filter><rect width="600" height="400" filter="url(#noise)"/>',
    ],
    ['a fence', '<path d="M20 200H580" stroke="black" stroke-width="40" stroke-dasharray="5 12"/>'],
  ])('finds no text in %s', async (_name, content) => {
    const result = await recognizeEnglish(await renderImage(content));

    expect(result).toEqual({ text: '', alternateTexts: [], wordBoxes: [] });
  });

  it('stops after the first pass if that is certain', async () => {
    const result = await recognizeEnglish(await renderImage(drawLines(LINES)));

    expect(result.alternateTexts).toEqual([]);
  });

  describe('with some uncertain words', () => {
    const firstPasses: RecognizedText[] = [];
    let result: RecognizedText;
    beforeAll(async () => {
      const image = await renderImage(drawLines([...LINES, 'xq7Il1O0 ǂѮϞ9ʬz ʭkЖ0Ol']));
      result = await recognizer.recognizeText(image, {
        locale: 'en',
        onFirstPass: async (pass) => void firstPasses.push(pass),
      });
    });

    it('reports the first pass once', () => {
      expect(firstPasses).toMatchObject([{ text: expect.stringContaining(EXPECTED_TEXT), alternateTexts: [] }]);
    });

    it('returns the texts of two further passes', () => {
      expect(result.alternateTexts).toHaveLength(2);
    });
  });

  it('rejects a file that is no image', async () => {
    await expect(recognizeEnglish(Buffer.from('plain text'))).rejects.toMatchObject({
      message: expect.stringContaining('unsupported image format'),
    });
  });

  it('reads concurrent images, each in the language of its user', async () => {
    const germanImage = await renderImage(drawLines(['Frühstück in der Hauptstraße']));
    const spanishImage = await renderImage(drawLines(['Cumpleaños en la montaña']));

    const results = await Promise.all([
      recognizer.recognizeText(germanImage, { locale: 'de' }),
      recognizer.recognizeText(spanishImage, { locale: 'es' }),
    ]);

    expect(results.map(({ text }) => text)).toEqual(['Frühstück in der Hauptstraße', 'Cumpleaños en la montaña']);
  });
});
