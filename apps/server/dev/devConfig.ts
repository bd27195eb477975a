import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { getDevDatabaseUrl, PrerequisiteError } from './databases.ts';

const ENV_FILE = fileURLToPath(new URL('../../../.env', import.meta.url));
const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../../../.data', import.meta.url));

const portSchema = z.coerce.number('Expected a port from 1 to 65535').int().min(1).max(65_535);

const variablesSchema = z.object({
  PORT: portSchema.default(3000),
  CONSOLE_PORT: portSchema.optional(),
  LAN_HOST: z.hostname('Expected an IPv4 address or a host name').optional(),
  DATA_DIRECTORY: z.string().default(DEFAULT_DATA_DIRECTORY),
  TRANSCRIPTION_URL: z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' }).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('error'),
});

export interface DevConfig extends z.infer<typeof variablesSchema> {
  CONSOLE_PORT: number;
  DATABASE_URL: string;
}

/** Reads the environment and `.env`. Throws `PrerequisiteError` with one line for each invalid variable. */
export function readDevConfig(): DevConfig {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const { data, error } = variablesSchema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (error) {
    throw new PrerequisiteError(error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
  }
  return { ...data, CONSOLE_PORT: data.CONSOLE_PORT ?? data.PORT + 1, DATABASE_URL: getDevDatabaseUrl() };
}
