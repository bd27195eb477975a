import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The state that a phone keeps between launches. */
export interface FakeStorage {
  databasePath: string;
  files: Map<string, Buffer>;
  secrets: Map<string, string>;
}

const temporaryDirectories: string[] = [];

afterAll(() => {
  temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true }));
});

export function createMemoryStorage(): FakeStorage {
  return { databasePath: ':memory:', files: new Map(), secrets: new Map() };
}

/** Has a SQLite file. To simulate a restart, pass the same storage to a second `createFakeDevice`. */
export function createPersistentStorage(): FakeStorage {
  const directory = mkdtempSync(join(tmpdir(), 'save-search-phone-'));
  temporaryDirectories.push(directory);
  return { ...createMemoryStorage(), databasePath: join(directory, 'library.db') };
}
