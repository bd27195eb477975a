/** An error whose message is logged, so it must hold no user content, URL, address or phone number. */
export class LoggableError extends Error {}
