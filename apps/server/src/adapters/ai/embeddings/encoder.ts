import { createWorkerPool } from '../../workers/workerPool.ts';
import type { AiService } from '../aiService.ts';

/** The model ignores everything after 128 tokens, and its tokenizer takes quadratic time. */
const MAX_INPUT_LENGTH = 800;
/** Includes the time in the queue and the time to load the model. */
const TIMEOUT_MS = 60_000;

export interface Encoder extends Pick<AiService, 'embedText' | 'close'> {
  /** Returns an ISO 639-1 code, or null if the language is uncertain. */
  detectLanguage(text: string): Promise<string | null>;
}

/** Runs the Universal Sentence Encoder and language detection in one thread, which starts at the first call. */
export function createEncoder(): Encoder {
  const pool = createWorkerPool({
    moduleName: 'encoder.worker',
    baseUrl: import.meta.url,
    threadCount: 1,
    maxHeapMegabytes: 192,
  });

  async function runTask<Result>(name: 'embedText' | 'detectLanguage', text: string): Promise<Result | null> {
    // The tokenizer knows no separator but a single space.
    const input = text.replace(/\s+/g, ' ').trim().slice(0, MAX_INPUT_LENGTH).toWellFormed();
    if (input === '') {
      return null;
    }
    return pool.run(input, { name, signal: AbortSignal.timeout(TIMEOUT_MS) });
  }

  return {
    embedText: (text) => runTask('embedText', text),
    detectLanguage: (text) => runTask('detectLanguage', text),
    close: () => pool.destroy(),
  };
}
