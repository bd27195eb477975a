import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards the queue's errors without their text, which quotes exception messages and so user content. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(({ label, taskIdentifier }) => (level, _message, details) => {
    // `createTaskList` logs a failed job, with its ID and attempt.
    if (level === 'error' && !details?.failure) {
      logger.error({ error: details?.error, queue: { label, taskIdentifier } }, 'Job queue error');
    }
  });
}
