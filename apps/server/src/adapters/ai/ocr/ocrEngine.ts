import type { Locale } from '@save-search/contract';
import type { Word, Worker } from 'tesseract.js';
import { LoggableError } from '../../../loggableError.ts';
import type { GreyscaleImage } from './greyscaleImage.ts';
import type { Rectangle } from './rectangle.ts';
import { createSerialQueue } from './serialQueue.ts';
import { startTesseractWorker } from './tesseractWorker.ts';

/** An idle thread exits after this time, which releases about 100 MB. */
const IDLE_TIMEOUT_MS = 60_000;
/** tesseract.js never settles if a language fails to load. */
const START_TIMEOUT_MS = 60_000;

/** Tesseract puts these around Latin text in Arabic lines. */
const DIRECTIONAL_MARKS = /[\u200e\u200f]/g;

export interface RecognizedWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  box: Rectangle;
}

export type RecognizedLine = RecognizedWord[];

export type SegmentationMode = 'SINGLE_BLOCK' | 'SPARSE_TEXT';

interface OcrRequest {
  image: GreyscaleImage;
  locale: Locale;
  segmentationMode: SegmentationMode;
}

export interface OcrEngine {
  /** Starts the thread ahead of `recognizeLines`, which otherwise does so itself. */
  loadLanguages(locale: Locale): Promise<void>;
  recognizeLines(request: OcrRequest): Promise<RecognizedLine[]>;
  isIdle(): boolean;
  /** Waits for the running request and rejects the queued ones. */
  close(): Promise<void>;
}

/** Runs requests in order on one Tesseract thread. `timeoutMs` applies to each and excludes its time in the queue. */
export function createOcrEngine(timeoutMs: number): OcrEngine {
  const { enqueueTask, isIdle } = createSerialQueue();
  let thread: { locale: Locale; worker: Worker } | null = null;
  let idleTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function stopThread(): Promise<void> {
    clearTimeout(idleTimer);
    await thread?.worker.terminate();
    thread = null;
  }

  async function runWithWorker<Result>(locale: Locale, callback: (worker: Worker) => Promise<Result>): Promise<Result> {
    if (isClosed) {
      throw new LoggableError('The OCR engine is closed');
    }
    clearTimeout(idleTimer);
    try {
      if (thread?.locale !== locale) {
        await stopThread();
        const worker = await rejectOnTimeout(startTesseractWorker(locale), START_TIMEOUT_MS);
        thread = { locale, worker };
      }
      const result = await rejectOnTimeout(callback(thread.worker), timeoutMs);
      idleTimer = setTimeout(() => void enqueueTask(stopThread), IDLE_TIMEOUT_MS);
      return result;
    } catch (error) {
      await stopThread();
      // tesseract.js rejects with strings.
      throw new Error(`OCR failed: ${String(error)}`, { cause: error });
    }
  }

  return {
    loadLanguages: (locale) => enqueueTask(() => runWithWorker(locale, () => Promise.resolve())),
    recognizeLines: (request) =>
      enqueueTask(() => runWithWorker(request.locale, (worker) => runTesseract(worker, request))),
    isIdle,
    close() {
      isClosed = true;
      return enqueueTask(stopThread);
    },
  };
}

async function runTesseract(worker: Worker, { image, segmentationMode }: OcrRequest): Promise<RecognizedLine[]> {
  const { default: tesseract } = await import('tesseract.js');
  await worker.setParameters({
    tessedit_pageseg_mode: tesseract.PSM[segmentationMode],
    user_defined_dpi: '300',
    // Light text is inverted beforehand, so Tesseract need not retry each uncertain line.
    tessedit_do_invert: '0',
  });
  // `debug` collects Tesseract's diagnostics, which would otherwise go to stderr.
  const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true, debug: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.map(convertWord));
}

/** PGM is a header followed by the raw pixels, so neither side spends time on compression. */
function encodePgm({ pixels, width, height }: GreyscaleImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

function convertWord({ text, confidence, bbox }: Word): RecognizedWord {
  return {
    text: text.replace(DIRECTIONAL_MARKS, '').trim(),
    confidence,
    box: { left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
  };
}

function rejectOnTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new LoggableError(`timeoutMs ${timeoutMs} elapsed`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
