import type { Account, Locale } from '@save-search/contract';
import type { Generated, Selectable } from 'kysely';

interface UserTable {
  id: Generated<string>;
  email: string;
  /** WhatsApp's business-scoped user ID. */
  messengerUserId: string | null;
  messengerPhone: string | null;
  locale: Locale;
  timezone: string;
  digestEnabled: Generated<boolean>;
  digestTime: Generated<string>;
  plan: Generated<Account['plan']>;
  planExpiresAt: Date | null;
  createdAt: Date;
  deletionRequestedAt: Date | null;
}
export type User = Selectable<UserTable>;

export interface AccountsTables {
  users: UserTable;
  sessions: { id: Generated<string>; ownerId: string; createdAt: Date };
  magicLinks: {
    tokenHash: string;
    codeHash: string;
    email: string;
    codeAttemptCount: Generated<number>;
    expiresAt: Date;
  };
  rateLimits: { name: string; subjectHash: string; useCount: number; expiresAt: Date };
}
