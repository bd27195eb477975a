import type { TagShare } from '@save-search/contract';
import type { Generated } from 'kysely';

/** `mode` determines which one of `slug`, `email` and `teamId` is set. */
interface TagShareTable {
  id: Generated<string>;
  tagId: string;
  ownerId: string;
  mode: TagShare['mode'];
  slug: string | null;
  email: string | null;
  teamId: string | null;
  createdAt: Date;
}

export interface SharingTables {
  tagShares: TagShareTable;
  /** An item that a member added to a team's tag. `ownerId` is the item's owner. */
  teamItems: { tagId: string; teamId: string; itemId: string; ownerId: string };
}
