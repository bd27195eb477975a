/** Example: the `TypeError` of `TypeError: x is undefined`. */
const ERROR_CLASS_PATTERN = /^(?:[A-Z]\w*)?Error\b/;
/** Example: `    at saveItem (address at index.android.bundle:1:2345)`. */
const STACK_FRAME_PATTERN = /^ {4}at .+ \((?:native|.+:\d+:\d+)\)$/;
const CRASH_ATTRIBUTE = '_dd.error.is_crash';

interface ErrorEvent {
  message: string;
  stacktrace: string;
  context: object;
}

/** Removes the error's message, which can quote user content, from each field of a RUM event that repeats it. */
export function redactErrorEvent<Event extends ErrorEvent>(event: Event): Event {
  const frames = event.stacktrace.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));

  return {
    ...event,
    message: ERROR_CLASS_PATTERN.exec(event.stacktrace)?.[0] ?? 'Error',
    stacktrace: frames.join('\n'),
    context: Object.fromEntries(Object.entries(event.context).filter(([name]) => name === CRASH_ATTRIBUTE)),
  };
}
