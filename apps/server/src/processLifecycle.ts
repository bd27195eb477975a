import { once } from 'node:events';
import type { Logger } from 'pino';

interface ProcessOptions {
  logger: Logger;
  /** The time that requests and jobs in progress get to finish. */
  shutdownTimeoutMs: number;
  startServer(): Promise<{ stop(): Promise<void> }>;
}

/** Runs the server until SIGTERM or SIGINT, and exits. A crash writes one log line and has exit code 1. */
export async function runProcess({ logger, shutdownTimeoutMs, startServer }: ProcessOptions): Promise<never> {
  // Node raises an unhandled rejection as an uncaught exception.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });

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
