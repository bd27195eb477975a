import { deriveTitle } from '@save-search/text';
import type { PdfContent } from '../../../adapters/extraction/contentExtractor.ts';
import { limitExtractedText } from '../extractedText.ts';
import { getOriginalPath, writeThumbnail } from '../itemFiles.ts';
import type { Step, StepContext, StepResult } from '../step.ts';
import { storeResult } from '../storeResult.ts';
import { findReceiptTitle } from './itemReceipt.ts';

const MAX_OCR_PAGE_COUNT = 20;
/** A scanned page can have a short text layer, such as a page number or the name of the scanner app. */
const MIN_TEXT_LAYER_LENGTH = 40;
/** Of the longer side. An A4 page is recognized at about 190 dpi. */
const OCR_PAGE_SIZE_PX = 2200;
const THUMBNAIL_PAGE_SIZE_PX = 1020;

function renderPage(context: StepContext, pageNumber: number, size: number): Promise<Buffer> {
  return context.services.extractor.renderPdfPage({ path: getOriginalPath(context), pageNumber, size });
}

function toStepResult(context: StepContext, pdf: PdfContent, alternateTexts: string[]): StepResult {
  const { item } = context;
  const columns = {
    documentText: limitExtractedText(pdf.pageTexts.join('\n\n')),
    ocrAlternateTexts: alternateTexts,
    pageCount: pdf.pageTexts.length,
  };
  // People know a file by its name, but the last segment of a URL is often an ID.
  const linkTitle = item.url && pdf.title?.trim();
  return {
    ...columns,
    title: findReceiptTitle(context, columns) || linkTitle || item.derivedTitle || deriveTitle(columns.documentText),
  };
}

async function extractText(context: StepContext): Promise<StepResult> {
  const { extractor, ai } = context.services;
  const pdf = await extractor.readPdf(getOriginalPath(context));
  const scannedPages = [...pdf.pageTexts.entries()].filter(([, text]) => text.trim().length < MIN_TEXT_LAYER_LENGTH);

  const pageTexts = [...pdf.pageTexts];
  const alternateTexts: string[] = [];
  for (const [pageIndex, textLayer] of scannedPages.slice(0, MAX_OCR_PAGE_COUNT)) {
    // A page takes seconds, so the text that is known so far becomes searchable first.
    await storeResult(context, toStepResult(context, { ...pdf, pageTexts }, alternateTexts));
    const image = await renderPage(context, pageIndex + 1, OCR_PAGE_SIZE_PX);
    const recognizedText = await ai.recognizeText(image, { locale: context.user.locale });
    pageTexts[pageIndex] = recognizedText.text.length > textLayer.length ? recognizedText.text : textLayer;
    alternateTexts.push(...recognizedText.alternateTexts);
  }
  return toStepResult(context, { ...pdf, pageTexts }, alternateTexts);
}

async function createThumbnail(context: StepContext): Promise<StepResult> {
  return writeThumbnail(context, await renderPage(context, 1, THUMBNAIL_PAGE_SIZE_PX));
}

export const PDF_STEPS: Step[] = [
  { name: 'text', runStep: extractText },
  { name: 'thumbnail', runStep: createThumbnail },
];
