import { execFileSync } from 'node:child_process';
import { publishFile } from '../../../test/publishFile.ts';
import { buildTextPdf, buildVoiceNote, createImage, generateMedia } from '../../../test/sampleFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

function probeMedia(input: Buffer) {
  const options = ['-loglevel', 'error', '-show_format', '-show_streams', 'pipe:0'];
  return execFileSync('ffprobe', options, { input, encoding: 'utf8' });
}

describe('a shared image that has no copy without EXIF data', () => {
  const createTiff = () => createImage(40, 30).tiff().toBuffer();
  const createHeicHeader = () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

  /** Only the frame header states the size, so the file stays small. */
  async function createOversizedJpeg() {
    const jpeg = await createImage(40, 30).jpeg().toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(11_000, frameOffset + 5);
    jpeg.writeUInt16BE(11_000, frameOffset + 7);
    return jpeg;
  }

  it.each([
    ['HEIC', 'application/octet-stream', createHeicHeader],
    ['HEIC', 'text/plain', createHeicHeader],
    ['TIFF', 'application/pdf', createTiff],
    ['TIFF', 'text/plain', createTiff],
    ['a JPEG of 121 megapixels', 'image/jpeg', createOversizedJpeg],
  ])('is withheld as %s, declared as %s', async (_format, declaredType, createContent) => {
    const { contentUrl } = await publishFile(server, await createContent(), 'scan', declaredType);

    expect((await fetch(contentUrl)).status).toBe(404);
  });
});

describe('a shared recording', () => {
  const LOCATION_OPTIONS = '-metadata location=+38.7139-009.1394/ -metadata:s:0 title=+38.7139-009.1394/';
  /** ffmpeg writes only a fragmented MP4 or QuickTime file to a pipe. */
  const FRAGMENT_OPTIONS = '-movflags empty_moov';

  it.each([
    ['mp4', `-c:v mpeg4 ${FRAGMENT_OPTIONS}`],
    ['mov', `-c:v mpeg4 ${FRAGMENT_OPTIONS}`],
    ['webm', '-c:v libvpx'],
  ])('in %s format keeps its video and audio, and loses its location', async (format, formatOptions) => {
    const inputOptions = '-f lavfi -i testsrc=s=32x32:d=0.2 -f lavfi -i sine=d=0.2';
    const video = generateMedia(`${inputOptions} ${LOCATION_OPTIONS} ${formatOptions} -f ${format}`);
    const { contentUrl } = await publishFile(server, video, `coast.${format}`, '');

    const response = await fetch(contentUrl);

    const description = probeMedia(Buffer.from(await response.arrayBuffer()));
    expect(probeMedia(video)).toContain('38.7139');
    expect(description).not.toContain('38.7139');
    expect(description.match(/codec_type=\w+/g)).toEqual(['codec_type=video', 'codec_type=audio']);
  });

  it('is withheld until processing has made the copy of a voice note without metadata', async () => {
    const { itemId, contentUrl } = await publishFile(server, buildVoiceNote(1), 'memo.ogg', 'audio/ogg');

    await server.updateItem(itemId, { playbackKey: null });

    expect((await fetch(contentUrl)).status).toBe(404);
  });
});

it('shares a document byte for byte, so that its digital signature stays valid', async () => {
  const pdf = buildTextPdf(['Rental agreement']);
  const { contentUrl } = await publishFile(server, pdf, 'lease.pdf', 'application/pdf');

  const response = await fetch(contentUrl);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(pdf);
});
