import type { AiService } from './adapters/ai/aiService.ts';
import { createWorkerPool } from './adapters/workers/workerPool.ts';
import type { Stoppable } from './processLifecycle.ts';

/** On a busy core, requests get three times the share of jobs, OCR or ffmpeg. A higher value can starve the jobs. */
const NICE_INCREMENT = 5;

/** Runs the jobs and schedules in a thread of their own. Only a request that calls `embedText` waits for it. */
export function startJobThread(): Stoppable & Pick<AiService, 'embedText'> {
  const thread = createWorkerPool({
    moduleName: 'jobs.worker',
    baseUrl: import.meta.url,
    threadCount: 1,
    tasksPerThread: Infinity,
    maxHeapMegabytes: 2048,
    niceIncrement: NICE_INCREMENT,
  });
  // If the thread crashes, this rejection is unhandled and ends the process.
  const completion = thread.run(undefined, { name: 'runJobs' });
  return {
    embedText: (text) => thread.run(text, { name: 'embedText' }),
    async stop() {
      await thread.run(undefined, { name: 'stopJobs' });
      await completion;
    },
  };
}
