import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

/** Wraps `<DT>` entries as a browser's bookmark export. */
export function wrapBookmarks(entries: string): string {
  return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<TITLE>Bookmarks</TITLE>\n<H1>Bookmarks</H1>\n<DL><p>\n${entries}\n</DL><p>\n`;
}

/** Link `n` is `https://example.com/n` with the title "Page n". It is newer than link `n - 1`. */
export function buildBookmarks(linkCount: number): string {
  const links = Array.from(
    { length: linkCount },
    (_, index) => `<DT><A HREF="https://example.com/${index}" ADD_DATE="${1_700_000_000 + index}">Page ${index}</A>`,
  );
  return wrapBookmarks(links.join('\n'));
}

export function buildZip(contentsByPath: Record<string, string | Buffer>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.addBuffer(Buffer.from(content), path);
  }
  zip.end();
  return buffer(zip.outputStream);
}
