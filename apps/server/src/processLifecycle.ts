import { once } from 'node:events';
import type { Logger } from 'pino';

export interface Stoppable {
  /** Resolves once the requests and jobs in progress have finished. */
  stop(): Promise<void>;
}

interface ProcessOptions {
  logger: Logger;
  /** The time that requests and jobs in progress get to finish. */
  shutdownTimeoutMs: number;
  startServer(): Promise<Stoppable>;
}

/** Applies to the threads that the calling thread starts. Without a listener, such an error ends the process. */
export function logThreadErrors(logger: Logger): void {
  process.on('worker', (thread) => thread.on('error', (error) => logger.error({ error }, 'Worker thread failed')));
}

/** Runs the server until SIGTERM or SIGINT, and exits. A crash writes one log line and has exit code 1. */
export async function runProcess({ logger, shutdownTimeoutMs, startServer }: ProcessOptions): Promise<never> {
  // Node raises an unhandled rejection as an uncaught exception.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });
  logThreadErrors(logger);

  const server = await startServer().catch((error: unknown) => {
    // No request or job has run, so the error's message holds no user content.
    logger.fatal({ error, reason: String(error) }, 'Start-up failed');
    return process.exit(1);
  });

  const termination = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server started');
  await termination;

  setTimeout(() => {
    logger.warn({ shutdownTimeoutMs }, 'Shutdown timed out; unfinished jobs will run again');
    process.exit(0);
  }, shutdownTimeoutMs);
  await server.stop();
  logger.info('Server stopped');
  process.exit(0);
}
