import type { ReminderStatus } from '@save-search/contract';
import type { Generated } from 'kysely';

interface ReminderTable {
  id: string;
  ownerId: string;
  itemId: string | null;
  text: string;
  /** `text` is a copy of the item's title, and applies only if the item is purged or has no title. */
  isTextFromItem: Generated<boolean>;
  dueAt: Date;
  /** A `sent` reminder is reported as `failed` if its notification has failed. */
  status: Generated<Exclude<ReminderStatus, 'failed'>>;
  notificationId: string | null;
}

interface DigestScheduleTable {
  ownerId: string;
  /** A trigger sets this, and clears `dueAt`, when the user's digest settings or time zone change. */
  isStale: Generated<boolean>;
  /** Null while the digest is off. */
  dueAt: Date | null;
  /** The user's local date, as `YYYY-MM-DD`. */
  lastSentDate: string | null;
}

export interface RemindersTables {
  reminders: ReminderTable;
  digestSchedules: DigestScheduleTable;
}
