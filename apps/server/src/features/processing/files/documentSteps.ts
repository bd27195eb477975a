import { isVideo } from '@save-search/contract';
import { deriveTitle } from '@save-search/text';
import type { ItemRow } from '../../../database/tables/items.ts';
import { isTextFile } from '../../items/mimeTypes.ts';
import { limitExtractedText } from '../extractedText.ts';
import { getOriginalPath } from '../itemFiles.ts';
import { ProcessingError } from '../processingError.ts';
import type { Step, StepContext, StepResult } from '../step.ts';
import { PDF_STEPS } from './pdfSteps.ts';
import { VIDEO_STEPS } from './recordingSteps.ts';

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
/** Office wraps a password-protected DOCX, XLSX or PPTX file in its older container format. */
const COMPOUND_FILE_MIME_TYPE = 'application/x-cfb';
const OFFICE_FILE_NAME = /\.(docx|xlsx|pptx)$/i;

function toStepResult({ item }: StepContext, text: string): StepResult {
  const documentText = limitExtractedText(text);
  return { documentText, title: item.derivedTitle || deriveTitle(documentText) };
}

async function extractDocxText(context: StepContext): Promise<StepResult> {
  return toStepResult(context, await context.services.extractor.readDocx(getOriginalPath(context)));
}

async function extractPlainText(context: StepContext): Promise<StepResult> {
  return toStepResult(context, await context.services.extractor.readPlainText(getOriginalPath(context)));
}

async function rejectEncryptedFile(): Promise<never> {
  throw new ProcessingError('file_encrypted', { isPermanent: true });
}

/** A file of any other format has no steps, and is found by its name. */
export function getDocumentSteps(item: ItemRow): Step[] {
  const mimeType = item.mimeType ?? '';
  const fileName = item.fileName ?? '';
  if (mimeType === 'application/pdf') {
    return PDF_STEPS;
  }
  if (isVideo(item)) {
    return VIDEO_STEPS;
  }
  if (mimeType === DOCX_MIME_TYPE) {
    return [{ name: 'text', runStep: extractDocxText }];
  }
  if (mimeType === COMPOUND_FILE_MIME_TYPE && OFFICE_FILE_NAME.test(fileName)) {
    return [{ name: 'text', runStep: rejectEncryptedFile }];
  }
  if (isTextFile(item)) {
    return [{ name: 'text', runStep: extractPlainText }];
  }
  return [];
}
