import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface LoggedError {
  kind: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/** Matches "    at saveItem (file:///srv/main.js:10:5)". */
const STACK_FRAME = /^ {4}at .+:\d+:\d+\)?$/gm;

/** Omits `error.message`, in which database, HTTP and SMTP libraries quote user content. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { kind: typeof error };
  }
  return {
    kind: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(STACK_FRAME)?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes one JSON object per line with Datadog's reserved keys. Pass an exception as `{ error }`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { service: 'save-search', ddsource: 'nodejs' },
      messageKey: 'message',
      formatters: { level: (label) => ({ status: label }) },
      timestamp: () => `,"timestamp":${Date.now()}`,
      serializers: { error: serializeError, err: serializeError },
    },
    destination,
  );
}
