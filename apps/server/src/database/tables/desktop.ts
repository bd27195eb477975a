import type { Generated } from 'kysely';

export interface DesktopTables {
  desktopTokens: { ownerId: string; seed: string; tokenHash: string };
  /** The HTML of a link that was saved again, until a job has read it. */
  pageCaptures: { id: Generated<string>; itemId: string; ownerId: string; html: Buffer };
}
