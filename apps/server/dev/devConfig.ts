import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { PrerequisiteError } from './prerequisiteError.ts';

const ENV_FILE = fileURLToPath(new URL('../../../.env', import.meta.url));
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/save_search_dev';
const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../../../.data', import.meta.url));

const portSchema = z.coerce.number('Expected a port from 1 to 65535').int().min(1).max(65_535);

const variablesSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' })
    .default(DEFAULT_DATABASE_URL),
  PORT: portSchema.default(3000),
  CONSOLE_PORT: portSchema.optional(),
  LAN_HOST: z.hostname('Expected an IPv4 address or a host name').optional(),
  DATA_DIRECTORY: z.string().default(DEFAULT_DATA_DIRECTORY),
  TRANSCRIPTION_URL: z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' }).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('error'),
});

export interface DevConfig extends z.infer<typeof variablesSchema> {
  CONSOLE_PORT: number;
}

/** The environment overrides `.env`. */
function readVariables(): NodeJS.Dict<string> {
  const fileVariables = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}

/** An empty variable has its default. Throws `PrerequisiteError` with one line for each invalid variable. */
export function readDevConfig(variables = readVariables()): DevConfig {
  const { data, error } = variablesSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (error) {
    throw new PrerequisiteError(error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
  }
  if (data.CONSOLE_PORT === data.PORT) {
    throw new PrerequisiteError(`CONSOLE_PORT: Expected a port other than PORT (${data.PORT})`);
  }
  return { ...data, CONSOLE_PORT: data.CONSOLE_PORT ?? data.PORT + 1 };
}
