import type { Generated } from 'kysely';

interface AutomationTable {
  id: Generated<string>;
  ownerId: string;
  /** Null once the tag is deleted. */
  triggerTagId: string | null;
  kind: 'receipt';
}

export interface ReceiptsTables {
  automations: AutomationTable;
}
