import { redactErrorEvent } from './redactErrorEvent';

const FRAMES = '    at saveItem (address at index.android.bundle:1:2345)\n    at forEach (native)';

it('keeps only the class and frames of an error with a multi-line message', () => {
  const message = 'Invalid note: Dinner\nat Café Aurora (Lisbon)';

  const event = redactErrorEvent({ message, stacktrace: `TypeError: ${message}\n${FRAMES}`, context: {} });

  expect(event).toEqual({ message: 'TypeError', stacktrace: FRAMES, context: {} });
});

it('removes the copy of the error in the context of a crash', () => {
  const context = { '_dd.error.is_crash': true, '_dd.error.raw': { message: 'Dinner' } };

  const event = redactErrorEvent({ message: 'Dinner', stacktrace: '', context });

  expect(event.context).toEqual({ '_dd.error.is_crash': true });
});

it('replaces a console message that has no stack trace', () => {
  const event = redactErrorEvent({ message: 'Duplicate key "Dinner"', stacktrace: '', context: {} });

  expect(event.message).toBe('Error');
});
