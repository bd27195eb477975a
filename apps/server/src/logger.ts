import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { LoggableError } from './loggableError.ts';

interface LoggedError {
  kind: string;
  message?: string;
  stack?: string;
  cause?: LoggedError;
}

/** Matches "    at saveItem (file:///srv/main.js:10:5)". */
const STACK_FRAME = /^ {4}at .+:\d+:\d+\)?$/gm;

/** The properties in which Node, PostgreSQL, SMTP and HTTP libraries name a cause without quoting user content. */
const LOGGED_PROPERTIES = ['code', 'syscall', 'signal', 'table', 'constraint', 'responseCode', 'statusCode'];

/** Omits the message of a library's error, which can quote user content. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error || error instanceof DOMException)) {
    return { kind: typeof error };
  }
  return {
    // The class of a `TimeoutError` is `DOMException`.
    kind: error instanceof DOMException ? error.name : error.constructor.name,
    message: error instanceof LoggableError ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_PROPERTIES.includes(name))),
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
