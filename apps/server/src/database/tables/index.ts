import type { AccountsTables } from './accounts.ts';
import type { BillingTables } from './billing.ts';
import type { DesktopTables } from './desktop.ts';
import type { ImportsTables } from './imports.ts';
import type { ItemsTables } from './items.ts';
import type { MessengerTables } from './messenger.ts';
import type { NotificationsTables } from './notifications.ts';
import type { ProcessingTables } from './processing.ts';
import type { ReceiptsTables } from './receipts.ts';
import type { RemindersTables } from './reminders.ts';
import type { SearchTables } from './search.ts';
import type { SharingTables } from './sharing.ts';
import type { SyncTables } from './sync.ts';
import type { TeamsTables } from './teams.ts';

export type Tables = AccountsTables &
  BillingTables &
  DesktopTables &
  ImportsTables &
  ItemsTables &
  MessengerTables &
  NotificationsTables &
  ProcessingTables &
  ReceiptsTables &
  RemindersTables &
  SearchTables &
  SharingTables &
  SyncTables &
  TeamsTables;
