import { accessSync, constants, mkdirSync } from 'node:fs';
import { isFfmpegInstalled } from './adapters/extraction/ffmpeg.ts';
import { ConfigError, readConfig, type Config } from './config.ts';
import { connectDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { startApi } from './http/startApi.ts';
import { startJobThread } from './jobThread.ts';
import { createLogger } from './logger.ts';
import { runProcess, type Stoppable } from './processLifecycle.ts';
import { createProductionServices } from './productionServices.ts';
import { closeServices } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger('info');

function createMediaDirectory(path: string): void {
  try {
    mkdirSync(path, { recursive: true });
    accessSync(path, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`MEDIA_DIRECTORY is not writable: ${String(error)}`);
  }
}

/** The problems are written as plain text, because a person reads them while setting the server up. */
function loadConfig(): Config {
  try {
    const config = readConfig(process.env);
    if (!isFfmpegInstalled()) {
      throw new ConfigError('ffmpeg and ffprobe must be on PATH. Install the ffmpeg package.');
    }
    createMediaDirectory(config.MEDIA_DIRECTORY);
    return config;
  } catch (error) {
    if (!(error instanceof ConfigError)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

async function startServer(): Promise<Stoppable> {
  const config = loadConfig();
  const database = connectDatabase(config.DATABASE_URL, logger);
  const services = await createProductionServices(config, { database, logger });
  await migrateDatabase(services);

  const jobThread = config.SERVER_ROLE === 'api' ? undefined : startJobThread();
  // Searches use the job thread's sentence encoder, so that the process loads it once.
  const ai = jobThread ? { ...services.ai, embedText: jobThread.embedText } : services.ai;
  const address = { host: '0.0.0.0', port: config.PORT };
  const api = config.SERVER_ROLE === 'worker' ? undefined : await startApi({ ...services, ai }, address);
  return {
    async stop() {
      await Promise.all([api?.stop(), jobThread?.stop()]);
      await closeServices(services);
    },
  };
}

await runProcess({ logger, shutdownTimeoutMs: SHUTDOWN_TIMEOUT_MS, startServer });
