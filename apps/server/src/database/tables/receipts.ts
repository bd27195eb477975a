import type { ReceiptCells } from '@save-search/contract';
import type { ColumnType, Generated, Insertable, Selectable } from 'kysely';

interface AutomationTable {
  id: Generated<string>;
  ownerId: string;
  /** Null once the tag is deleted. */
  triggerTagId: string | null;
  kind: 'receipt';
  tableId: Generated<string>;
  monthlySummary: Generated<boolean>;
  /** The latest month, as `YYYY-MM`, whose summary is sent or skipped. */
  summarizedMonth: Generated<string>;
  /** Whether the table needs an update. Triggers set it when a tagged item or the owner's plan changes. */
  isStale: Generated<boolean>;
}
export type AutomationRow = Selectable<AutomationTable>;

interface ReceiptRowTable {
  id: Generated<string>;
  ownerId: string;
  tableId: string;
  itemId: string;
  /** The driver parses a date as midnight in the process's time zone, so queries select it as text. */
  date: ColumnType<Date | null, string | null, string | null>;
  /** The date on which the item was saved, in the time zone that its owner had at extraction. */
  savedDate: ColumnType<Date, string, string>;
  merchant: string | null;
  amount: string | null;
  currency: string;
  confidence: number;
  editedCells: Generated<(keyof ReceiptCells)[]>;
  /** The length of the item's `completedSteps` at extraction. A retry that completes a step outdates the row. */
  completedStepCount: Generated<number>;
  /** Whether the item had the trigger tag when that tag was deleted. Such a row stays in its table. */
  isRetained: Generated<boolean>;
}
export type NewReceiptRow = Insertable<ReceiptRowTable>;

export interface ReceiptsTables {
  automations: AutomationTable;
  receiptRows: ReceiptRowTable;
}
