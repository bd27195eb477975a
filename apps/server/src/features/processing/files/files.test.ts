import { jest } from '@jest/globals';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { downloadFile } from '../../../../test/downloadFile.ts';
import {
  buildDocx,
  buildEncryptedPdf,
  buildScannedPdf,
  buildTextPdf,
  buildVideo,
  buildVoiceNote,
  createImage,
  generateMedia,
} from '../../../../test/sampleFiles.ts';
import { startTestServer } from '../../../../test/testServer.ts';
import { startWhisperStub } from '../../../../test/whisperStub.ts';
import { createWhisperTranscriber } from '../../../adapters/ai/whisperTranscriber.ts';

const RECEIPT_LINES = [
  'Corner Bakery',
  '12 Mill Street',
  'Receipt 2025-06-03',
  'Sourdough 6.40',
  'Coffee 12.00',
  'Subtotal 18.40',
  'Total EUR 18.40',
  'Card 18.40',
];

const whisperStub = await startWhisperStub('Buy stamps');
const server = await startTestServer();
const { ai, extractor, mediaStore } = server.services;
ai.transcribeAudio = createWhisperTranscriber(whisperStub.url);
afterAll(() => Promise.all([server.stop(), whisperStub.stop()]));

let user;
beforeEach(async () => {
  user = await server.createUser();
  whisperStub.requests.length = 0;
});
afterEach(() => jest.restoreAllMocks());

async function processFile(content, fileName, mimeType) {
  const { id } = await server.saveFile(user, content, fileName, mimeType);
  await server.runJobs();
  return server.getItem(user, id);
}

function stubRecognizedText(text, wordBoxes = []) {
  return jest.spyOn(ai, 'recognizeText').mockResolvedValue({ text, alternateTexts: [], wordBoxes });
}

describe('photos', () => {
  const processPhoto = async () => processFile(await createImage(40, 30).png().toBuffer(), 'photo.png');

  it('creates an upright JPEG thumbnail without EXIF data', async () => {
    const photo = createImage(1600, 800)
      .withExif({ IFD0: { Artist: 'Ana' } })
      .withMetadata({ orientation: 6 });

    const item = await processFile(await photo.jpeg().toBuffer(), 'photo.jpg');

    const { format, width, height, exif } = await sharp(await downloadFile(item.thumbnailUrl)).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 720, height: 1440, exif: undefined });
    expect(item.aspectRatio).toBe(0.5);
  });

  it('is searchable after the first OCR pass', async () => {
    let response;
    jest.spyOn(ai, 'recognizeText').mockImplementation(async (_image, { onFirstPass }) => {
      const firstPass = { text: 'Platform nine', alternateTexts: [], wordBoxes: [] };
      await onFirstPass(firstPass);
      response = await server.callApi(user, 'GET', '/api/v1/search?q=platform');
      return firstPass;
    });

    await processPhoto();

    expect(response.results).toMatchObject([{ item: { status: 'processing' } }]);
  });

  it.each([
    ['en', 'Corner Bakery · €18.40'],
    ['de', 'Corner Bakery · 18,40 €'],
  ])('titles a receipt for the locale %s', async (locale, title) => {
    user = await server.createUser({ locale });
    stubRecognizedText(RECEIPT_LINES.join('\n'));

    expect(await processPhoto()).toMatchObject({ title });
  });

  it('tells the tagger that a photo is a receipt', async () => {
    const suggestTags = jest.spyOn(ai, 'suggestTags');
    stubRecognizedText(RECEIPT_LINES.join('\n'));

    await processPhoto();

    expect(suggestTags).toHaveBeenCalledWith(expect.objectContaining({ isReceipt: true }));
  });

  it('returns the word boxes', async () => {
    const wordBoxes = [{ text: 'Exit', left: 0.1, top: 0.2, width: 0.3, height: 0.05 }];
    stubRecognizedText('Exit', wordBoxes);

    const { id } = await processPhoto();

    expect(await server.callApi(user, 'GET', `/api/v1/items/${id}/word-boxes`)).toEqual({ wordBoxes });
  });

  it('hides the word boxes from another user', async () => {
    const { id } = await processPhoto();

    const response = await server.sendRequest(await server.createUser(), 'GET', `/api/v1/items/${id}/word-boxes`);

    expect(response.status).toBe(404);
  });

  it.each([
    [10_000, { status: 'ready' }],
    [10_001, { status: 'failed', processingError: 'image_too_large', mediaUrl: expect.any(String) }],
  ])('applies the pixel limit to an image of %i by 10,000 pixels', async (width, expected) => {
    const photo = await createImage(width, 10_000).jpeg({ optimiseCoding: false }).toBuffer();

    expect(await processFile(photo, 'panorama.jpg')).toMatchObject(expected);
  });

  it('reads a JPEG file that lacks its last bytes', async () => {
    const photo = await createImage(40, 30).jpeg().toBuffer();

    expect(await processFile(photo.subarray(0, -2), 'photo.jpg')).toMatchObject({ type: 'photo', status: 'ready' });
  });

  it('retries a thumbnail that timed out', async () => {
    const photo = await createImage(40, 30).jpeg().toBuffer();
    jest.spyOn(sharp.prototype, 'toBuffer').mockRejectedValueOnce(new Error('timeout: 40% complete'));
    const { id } = await processFile(photo, 'photo.jpg');

    await server.runDelayedJobs();

    expect(await server.getItem(user, id)).toMatchObject({ type: 'photo', status: 'ready' });
  });

  it.each([
    ['IMG_1.heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['IMG_2.jpg', Buffer.from('ffd8ffe000104a46', 'hex')],
  ])('keeps the undecodable image %s as a file', async (fileName, content) => {
    const item = await processFile(content, fileName);

    expect(item).toMatchObject({ type: 'document', status: 'ready', title: fileName });
    expect(await downloadFile(item.mediaUrl)).toEqual(content);
  });
});

describe('recordings', () => {
  it('transcribes a voice note and titles it with its first words', async () => {
    expect(await processFile(buildVoiceNote(2), 'note.ogg')).toMatchObject({
      status: 'ready',
      transcript: 'Buy stamps',
      title: 'Buy stamps',
    });
  });

  it('measures the duration', async () => {
    const { durationSeconds } = await processFile(buildVoiceNote(2), 'note.ogg');

    expect(durationSeconds).toBeCloseTo(2, 1);
  });

  it('draws a waveform that follows the volume', async () => {
    const { waveform } = await processFile(buildVoiceNote(2), 'note.ogg');

    expect(Math.max(...waveform.slice(0, 20))).toBeLessThan(5);
    expect(Math.min(...waveform.slice(30, 45))).toBeGreaterThan(80);
  });

  it('stores an MP4 copy for playback', async () => {
    const { playbackUrl } = await processFile(buildVoiceNote(2), 'note.ogg');

    expect(await fileTypeFromBuffer(await downloadFile(playbackUrl))).toMatchObject({ ext: 'mp4' });
  });

  it('transcribes a long recording in five-minute segments', async () => {
    jest.spyOn(extractor, 'encodeAac').mockResolvedValue();

    const item = await processFile(buildVoiceNote(310), 'lecture.ogg');

    expect(whisperStub.requests.map((request) => Math.round(request.durationSeconds))).toEqual([300, 10]);
    expect(item.transcript).toBe('Buy stamps Buy stamps');
  });

  it.each([
    [true, 'Buy stamps'],
    [false, null],
  ])('gives a video with hasAudio %s a thumbnail and the transcript %j', async (hasAudio, transcript) => {
    expect(await processFile(buildVideo({ hasAudio }), 'clip.mkv')).toMatchObject({
      type: 'document',
      status: 'ready',
      thumbnailUrl: expect.any(String),
      aspectRatio: 16 / 9,
      transcript,
    });
  });

  it('turns a video container with only audio into a voice note', async () => {
    const content = generateMedia('-f lavfi -i sine=d=1 -c:a libopus -f webm');

    expect(await processFile(content, 'memo.webm')).toMatchObject({
      type: 'voice',
      mimeType: 'audio/webm',
      status: 'ready',
      playbackUrl: expect.any(String),
    });
  });

  it('gives an M4A recording the type that WhatsApp accepts', async () => {
    const content = generateMedia('-f lavfi -i sine=d=1 -movflags empty_moov -f ipod');

    expect(await processFile(content, 'memo.m4a')).toMatchObject({ type: 'voice', mimeType: 'audio/mp4' });
  });

  it("does not follow a playlist to another item's file", async () => {
    const { id } = await processFile(buildVoiceNote(1), 'note.ogg');
    const path = mediaStore.getPath(`${user.id}/${id}/playback.m4a`);
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${path}\n#EXT-X-ENDLIST\n`;

    expect(await processFile(Buffer.from(playlist), 'list.m3u8', 'audio/mpegurl')).toMatchObject({
      processingError: 'file_corrupt',
      durationSeconds: null,
    });
  });
});

describe('documents', () => {
  const LEASE_TEXT = 'The tenant pays the rent on the first day of each month.';

  it('extracts the text of every PDF page', async () => {
    expect(await processFile(buildTextPdf([LEASE_TEXT], 2), 'Lease.pdf')).toMatchObject({
      status: 'ready',
      title: 'Lease.pdf',
      pageCount: 2,
      documentText: `${LEASE_TEXT}\n\n${LEASE_TEXT}`,
    });
  });

  it("draws the first page's text in the thumbnail", async () => {
    const { thumbnailUrl } = await processFile(buildTextPdf([LEASE_TEXT]), 'Lease.pdf');

    const [red] = (await sharp(await downloadFile(thumbnailUrl)).stats()).channels;
    expect(red.min).toBeLessThan(100);
    expect(red.mean).toBeGreaterThan(240);
  });

  it('titles a PDF receipt with its merchant and total', async () => {
    expect(await processFile(buildTextPdf(RECEIPT_LINES), '8841.pdf')).toMatchObject({
      title: 'Corner Bakery · €18.40',
    });
  });

  it.each(['DCTDecode', 'JPXDecode'])('recognizes a scanned page with the filter %s', async (filter) => {
    const recognizeText = stubRecognizedText('Warranty card');

    const item = await processFile(await buildScannedPdf(1, filter), 'Scan.pdf');

    const [red, green] = (await sharp(recognizeText.mock.calls[0][0]).stats()).channels;
    expect([red.mean, green.mean]).toEqual([expect.closeTo(0, -1), expect.closeTo(128, -1)]);
    expect(item.documentText).toBe('Warranty card');
  });

  it('recognizes only the first 20 scanned pages', async () => {
    jest.spyOn(extractor, 'renderPdfPage').mockResolvedValue(await createImage(6, 8).png().toBuffer());
    const recognizeText = stubRecognizedText('Warranty card');

    await processFile(await buildScannedPdf(21), 'Scan.pdf');

    expect(recognizeText).toHaveBeenCalledTimes(20);
  });

  it('extracts the text of a DOCX file', async () => {
    expect(await processFile(await buildDocx(LEASE_TEXT), 'Lease.docx')).toMatchObject({ documentText: LEASE_TEXT });
  });

  it.each([
    ['UTF-8', Buffer.from('Café order')],
    ['UTF-8 with a BOM', Buffer.from('\uFEFFCafé order')],
    ['UTF-16', Buffer.from('\uFEFFCafé order', 'utf16le')],
  ])('reads a text file in %s', async (_encoding, content) => {
    expect(await processFile(content, 'order.txt', 'text/plain')).toMatchObject({ documentText: 'Café order' });
  });

  it.each([
    ['film.srt', Buffer.from('\uFEFFGIFT IDEAS', 'utf16le')],
    ['gifts.md', Buffer.from('GIFT IDEAS')],
  ])('reads %s as text although it starts with a signature', async (fileName, content) => {
    expect(await processFile(content, fileName, 'application/octet-stream')).toMatchObject({
      type: 'document',
      documentText: 'GIFT IDEAS',
    });
  });

  it.each([
    ['Payslip.pdf', 'file_encrypted', buildEncryptedPdf()],
    ['Payslip.docx', 'file_encrypted', Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    ['Lease.pdf', 'file_corrupt', Buffer.from('%PDF-1.4 truncated')],
    ['order.csv', 'unsupported_encoding', Buffer.from('Café order', 'latin1')],
    ['clip.mkv', 'file_corrupt', buildVideo({ hasAudio: false }).subarray(0, 100)],
  ])('fails %s on the first attempt with %s', async (fileName, processingError, content) => {
    expect(await processFile(content, fileName)).toMatchObject({
      status: 'failed',
      processingError,
      mediaUrl: expect.any(String),
    });
  });
});
