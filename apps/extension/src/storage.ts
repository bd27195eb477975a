export interface Connection {
  /** An origin. */
  serverUrl: string;
  token: string;
}

/** What the user typed for a page and the server has not received yet. */
export interface Draft {
  note: string;
  /** Names separated by commas. */
  tags: string;
}

export const EMPTY_DRAFT: Draft = { note: '', tags: '' };

async function readValue<Value>(key: string): Promise<Value | undefined> {
  const values = await chrome.storage.local.get<Record<string, Value>>(key);
  return values[key];
}

export function readConnection(): Promise<Connection | undefined> {
  return readValue('connection');
}

export function writeConnection(connection: Connection): Promise<void> {
  return chrome.storage.local.set({ connection });
}

export function isDraftEmpty({ note, tags }: Draft): boolean {
  return note.trim() === '' && tags.trim() === '';
}

export async function readDraft(url: string): Promise<Draft> {
  return (await readValue<Draft>(`draft:${url}`)) ?? EMPTY_DRAFT;
}

export function writeDraft(url: string, draft: Draft): Promise<void> {
  const key = `draft:${url}`;
  return isDraftEmpty(draft) ? chrome.storage.local.remove(key) : chrome.storage.local.set({ [key]: draft });
}
