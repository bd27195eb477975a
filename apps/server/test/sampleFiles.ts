import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { buildZip } from './importFiles.ts';

export const ARTICLE_PARAGRAPH =
  'Zest the lemons straight into the warm butter, add a ladle of cooking water, and toss until the sauce coats every strand.';

/** Returns a page with navigation, a footer and an article of six paragraphs that ends with `body`. */
export function buildArticleHtml({ head = '', body = '' } = {}): string {
  return `<!doctype html><title>Lemon pasta | The Kitchen</title>
    <meta property="og:site_name" content="The Kitchen">${head}
    <nav><a href="/">Home</a> <a href="/recipes">All recipes</a></nav>
    <article>${`<p>${ARTICLE_PARAGRAPH}</p>`.repeat(6)}${body}</article>
    <footer>All rights reserved</footer>`;
}

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function buildPdf(objects: string[], trailerEntries = ''): Buffer {
  let content = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(content.length).padStart(10, '0')} 00000 n \n`;
    content += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\n`;
  return Buffer.from(`${content}${crossReferences}${trailer}startxref\n${content.length}\n%%EOF`, 'latin1');
}

function buildStream(content: string, entries = ''): string {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Returns objects 1 to 3 and the pages, which all have `operators` as their content. `resource` is object 4. */
function buildPageObjects(pageCount: number, operators: string, resources: string, resource: string): string[] {
  const pageReferences = Array.from({ length: pageCount }, (_, index) => `${index + 5} 0 R`);
  const page = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Contents 3 0 R /Resources << ${resources} >> >>`;
  return [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageCount} >>`,
    buildStream(operators),
    resource,
    ...pageReferences.map(() => page),
  ];
}

export function buildTextPdf(lines: string[], pageCount = 1): Buffer {
  const operators = `BT /F1 18 Tf 24 TL 40 740 Td ${lines.map((line) => `(${line}) Tj T*`).join(' ')} ET`;
  const font = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';
  return buildPdf(buildPageObjects(pageCount, operators, '/Font << /F1 4 0 R >>', font));
}

/** Each page is one teal image without a text layer. */
export async function buildScannedPdf(pageCount = 1, filter: 'DCTDecode' | 'JPXDecode' = 'DCTDecode'): Promise<Buffer> {
  const jpeg =
    filter === 'DCTDecode'
      ? await createImage(60, 80).jpeg().toBuffer()
      : generateMedia('-f lavfi -i color=teal:s=60x80,format=rgb24 -frames:v 1 -c:v jpeg2000 -f image2pipe');
  const image = buildStream(
    jpeg.toString('latin1'),
    `/Subtype /Image /Width 60 /Height 80 /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /${filter}`,
  );
  return buildPdf(buildPageObjects(pageCount, '600 0 0 800 0 0 cm /I1 Do', '/XObject << /I1 4 0 R >>', image));
}

/** The password hashes match no empty password, so a reader asks for one. */
export function buildEncryptedPdf(): Buffer {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `<< /Filter /Standard /V 1 /R 2 /O ${hash} /U ${hash} /P -44 >>`;
  return buildPdf(buildPageObjects(1, '', '', encryption), '/Encrypt 4 0 R /ID [<01> <01>]');
}

export function buildDocx(text: string): Promise<Buffer> {
  const contentTypes = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
    <Override PartName="/word/document.xml"
      ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`;
  const document = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">
    <w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body></w:document>`;
  return buildZip({ '[Content_Types].xml': contentTypes, 'word/document.xml': document });
}

export function generateMedia(options: string): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', ...options.split(' '), 'pipe:1'], { maxBuffer: Infinity });
}

/** Returns Ogg Opus, as WhatsApp records it. The first half is silent and the second is a tone. */
export function buildVoiceNote(durationSeconds: number): Buffer {
  const filter = `volume=0:enable='lt(t,${durationSeconds / 2})'`;
  return generateMedia(
    `-f lavfi -i sine=r=8000:d=${durationSeconds} -af ${filter} -c:a libopus -compression_level 0 -f ogg`,
  );
}

/** Returns a Matroska video of 160 by 90 pixels and one second. */
export function buildVideo({ hasAudio }: { hasAudio: boolean }): Buffer {
  const audioOptions = hasAudio ? '-f lavfi -i sine=d=1 -c:a aac' : '-an';
  return generateMedia(`-f lavfi -i testsrc=s=160x90:d=1 ${audioOptions} -t 1 -c:v mpeg4 -f matroska`);
}
