export interface Clipboard {
  /** iOS asks the user on each read, so call it only in response to a press. */
  readText(): Promise<string>;
  writeText(text: string): void;
}
