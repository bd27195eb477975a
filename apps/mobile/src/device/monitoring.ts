/** Datadog RUM. It does nothing in a build without credentials. */
export interface Monitoring {
  /** `routeName` is a constant, never a route parameter. */
  startView(routeName: string): void;
  /** Sends the class and stack frames of `error`, but not its message, which can hold user content. */
  reportError(error: unknown): void;
}
