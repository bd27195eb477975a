import type { User } from '../../database/tables/accounts.ts';
import type { ItemRow, ItemRowChanges } from '../../database/tables/items.ts';
import type { Services } from '../../services.ts';

export interface StepContext {
  services: Services;
  user: User;
  /** The item with the results of the previous steps. */
  item: ItemRow;
}

/** `title` is ignored if it is empty, and never replaces one that the user has chosen. */
export type StepResult = ItemRowChanges;

export interface Step {
  /** Recorded in `items.completed_steps`. */
  name: string;
  /** Whether the item's row in `pending_files` is deleted in the transaction that stores the result. */
  consumesPendingFile?: true;
  runStep(context: StepContext): Promise<StepResult>;
}
