import { extname } from 'node:path';
import { Piscina } from 'piscina';

/** An idle thread exits after this time, which releases the memory of its model or parser. */
const IDLE_TIMEOUT_MS = 60_000;
/** The default is 48, and a busy thread fills it. */
const YOUNG_GENERATION_MEGABYTES = 12;

interface WorkerPoolOptions {
  /** The file name of a `*.worker.ts` module without `.ts`. The build emits each such module beside `main.js`. */
  moduleName: string;
  /** `import.meta.url` of a module in the same directory. */
  baseUrl: string;
  threadCount: number;
  maxHeapMegabytes: number;
}

/** Threads start at the first task, so an unused pool costs nothing. */
export function createWorkerPool({ moduleName, baseUrl, threadCount, maxHeapMegabytes }: WorkerPoolOptions): Piscina {
  const extension = extname(baseUrl);
  return new Piscina({
    filename: new URL(`./${moduleName}${extension}`, baseUrl).href,
    execArgv: extension === '.ts' ? ['--import', new URL('./registerTsx.js', import.meta.url).href] : [],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes, maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES },
  });
}
