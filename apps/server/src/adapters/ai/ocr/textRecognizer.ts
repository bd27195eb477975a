import { createWorkerPool } from '../../workers/workerPool.ts';
import type { AiService } from '../aiService.ts';
import { createOcrEngine } from './ocrEngine.ts';
import { type OcrThreads, recognizeText } from './recognizeText.ts';
import { createSerialQueue } from './serialQueue.ts';

/** Applies to the layout analysis and to each Tesseract call, from its start. */
const STEP_TIMEOUT_MS = 60_000;

/** Its three threads start with the first image and exit when idle. */
export function createTextRecognizer(): Pick<AiService, 'recognizeText' | 'close'> {
  const layoutPool = createWorkerPool({
    moduleName: 'textLayout.worker',
    baseUrl: import.meta.url,
    threadCount: 1,
    maxHeapMegabytes: 256,
  });
  const threads: OcrThreads = {
    analyzeTextLayout: (image) =>
      layoutPool.run(image, { name: 'analyzeTextLayout', signal: AbortSignal.timeout(STEP_TIMEOUT_MS) }),
    firstPassQueue: createSerialQueue(),
    firstPassEngine: createOcrEngine(STEP_TIMEOUT_MS),
    furtherPassEngine: createOcrEngine(STEP_TIMEOUT_MS),
  };

  return {
    recognizeText: (file, options) => recognizeText(threads, file, options),
    async close() {
      await Promise.all([layoutPool.destroy(), threads.firstPassEngine.close(), threads.furtherPassEngine.close()]);
    },
  };
}
