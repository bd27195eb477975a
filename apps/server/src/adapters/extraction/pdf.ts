import { fileURLToPath } from 'node:url';
import type * as Canvas from '@napi-rs/canvas';
import { MAX_IMAGE_PIXELS } from '@save-search/contract';
import {
  createIsomorphicCanvasFactory,
  definePDFJSModule,
  extractText,
  getDocumentProxy,
  getMeta,
  renderPageAsImage,
} from 'unpdf';
import type { PdfContent } from './contentExtractor.ts';

/** At a higher level, PDF.js prints warnings that quote the document to standard output. */
const VERBOSITY_ERRORS = 0;

/** The decoders of JPEG 2000 and JBIG2 scans, which unpdf's own build of PDF.js lacks. */
const WASM_DIRECTORY = fileURLToPath(new URL('wasm/', import.meta.resolve('pdfjs-dist/package.json')));

await definePDFJSModule(() => import('pdfjs-dist/legacy/build/pdf.mjs'));

export async function extractPdfContent(content: Buffer): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(content), { verbosity: VERBOSITY_ERRORS });
  try {
    const { info } = await getMeta(pdf);
    const { text } = await extractText(pdf);
    return { title: typeof info.Title === 'string' ? info.Title : null, pageTexts: text };
  } finally {
    await pdf.destroy();
  }
}

export async function renderPage(content: Buffer, pageNumber: number, size: number): Promise<ArrayBuffer> {
  const options = { canvasImport: (): Promise<typeof Canvas> => import('@napi-rs/canvas') };
  const pdf = await getDocumentProxy(new Uint8Array(content), {
    verbosity: VERBOSITY_ERRORS,
    wasmUrl: WASM_DIRECTORY,
    maxImageSize: MAX_IMAGE_PIXELS,
    CanvasFactory: await createIsomorphicCanvasFactory(options.canvasImport),
  });
  try {
    const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
    return await renderPageAsImage(pdf, pageNumber, { ...options, scale: size / Math.max(width, height) });
  } finally {
    await pdf.destroy();
  }
}
