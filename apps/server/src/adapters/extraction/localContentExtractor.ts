import type { Piscina } from 'piscina';
import { createWorkerPool } from '../workers/workerPool.ts';
import { decodeAudio, encodeAac, measureAudio } from './audio.ts';
import { UnreadableFileError, type ContentExtractor } from './contentExtractor.ts';
import type { DocumentResult } from './document.worker.ts';
import { captureFrame, probeMedia } from './ffmpeg.ts';
import { removeVideoMetadata } from './removeVideoMetadata.ts';
import { resizeImage } from './resizeImage.ts';

/** Both timeouts include the time in the pool's queue. */
const HTML_TIMEOUT_MS = 30_000;
const DOCUMENT_TIMEOUT_MS = 120_000;

/** Pages and documents have separate threads, so a long PDF never delays a link. */
export function createLocalContentExtractor(): ContentExtractor {
  const baseUrl = import.meta.url;
  let htmlPool: Piscina | undefined;
  const documentPool = createWorkerPool({
    moduleName: 'document.worker',
    baseUrl,
    threadCount: 2,
    maxHeapMegabytes: 512,
  });

  /** One thread stays after the first page, because loading the parsers takes several times as long as a page. */
  function getHtmlPool(): Piscina {
    htmlPool ??= createWorkerPool({
      moduleName: 'html.worker',
      baseUrl,
      threadCount: 2,
      minThreadCount: 1,
      maxHeapMegabytes: 512,
    });
    return htmlPool;
  }

  async function runDocumentTask<Value>(name: string, input: unknown): Promise<Value> {
    const signal = AbortSignal.timeout(DOCUMENT_TIMEOUT_MS);
    const result: DocumentResult<Value> = await documentPool.run(input, { name, signal });
    if ('errorCode' in result) {
      throw new UnreadableFileError(result.errorCode);
    }
    return result.value;
  }

  return {
    readHtml: (source) => getHtmlPool().run(source, { name: 'readHtml', signal: AbortSignal.timeout(HTML_TIMEOUT_MS) }),
    readPdf: (path) => runDocumentTask('readPdf', path),
    renderPdfPage: async (page) => Buffer.from(await runDocumentTask<ArrayBuffer>('renderPdfPage', page)),
    readDocx: (path) => runDocumentTask('readDocx', path),
    readPlainText: (path) => runDocumentTask('readPlainText', path),
    resizeImage,
    probeMedia,
    measureAudio,
    decodeAudio,
    encodeAac,
    captureFrame,
    removeVideoMetadata,
    async close() {
      await Promise.all([htmlPool?.destroy(), documentPool.destroy()]);
    },
  };
}
