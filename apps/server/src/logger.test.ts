import { LoggableError } from './loggableError.ts';
import { createLogger } from './logger.ts';

function logError(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ error }, 'Job failed');
  return lines[0];
}

it('writes the severity and message under the keys that Datadog reads', () => {
  expect(JSON.parse(logError(new RangeError()))).toMatchObject({
    status: 'error',
    message: 'Job failed',
    service: 'save-search',
    error: { kind: 'RangeError' },
  });
});

it('omits the message of an error and of its cause', () => {
  const error = new Error('secret note', { cause: new Error('secret address') });

  expect(logError(error)).not.toContain('secret');
});

it('omits the properties that quote user content', () => {
  const error = Object.assign(new Error(), { detail: 'Key (email)=(secret)', response: '550 secret is unknown' });

  expect(logError(error)).not.toContain('secret');
});

it('writes the message of a LoggableError', () => {
  const error = new Error('', { cause: new LoggableError('whisper-server returned status 503') });

  expect(JSON.parse(logError(error)).error.cause.message).toBe('whisper-server returned status 503');
});

it('names a timeout', () => {
  expect(JSON.parse(logError(new DOMException('', 'TimeoutError'))).error.kind).toBe('TimeoutError');
});

it.each([
  { code: 'ENOSPC', syscall: 'write' },
  { code: 'EAUTH', responseCode: 535 },
  { code: '23505', table: 'tags', constraint: 'tags_pkey' },
])('writes the properties %j', (properties) => {
  expect(JSON.parse(logError(Object.assign(new Error(), properties))).error).toMatchObject(properties);
});
