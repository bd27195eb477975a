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
