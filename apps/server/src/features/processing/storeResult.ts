import { MAX_TITLE_LENGTH } from '@save-search/contract';
import { shortenText } from '@save-search/text';
import { sql } from 'kysely';
import { runAsUser, toJson } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import { lockUser } from '../accounts/users.ts';
import { indexItems } from '../indexing/indexItems.ts';
import { deletePendingFile } from './itemFiles.ts';
import type { Step, StepContext, StepResult } from './step.ts';

const UNSEARCHABLE_COLUMNS: string[] = [
  'status',
  'processingError',
  'mediaKey',
  'thumbnailKey',
  'playbackKey',
  'archiveKey',
  'aspectRatio',
  'durationSeconds',
  'waveform',
] satisfies (keyof ItemRow)[];

/**
 * Stores and indexes `result`, records `completedStep`, and returns the updated item. Throws if the item is purged, or
 * if `result` has a `status` and the item is already ready or failed.
 */
export function storeResult(
  { services, item }: StepContext,
  result: StepResult,
  completedStep?: Step,
): Promise<ItemRow> {
  const title = shortenText(result.title ?? '', MAX_TITLE_LENGTH);
  return runAsUser(services.database, item.ownerId, async (transaction) => {
    await lockUser(transaction, item.ownerId);
    const updatedItem = await transaction
      .updateTable('items')
      .set({
        ...result,
        // The user can edit the title while a step runs, so the flag is read here and not from `item`.
        title: title ? sql`CASE WHEN is_title_provisional THEN ${title} ELSE title END` : undefined,
        derivedTitle: title || undefined,
        wordBoxes: result.wordBoxes && toJson(result.wordBoxes),
        completedSteps: completedStep && sql`array_append(completed_steps, ${completedStep.name})`,
        updatedAt: services.clock.getNow(),
      })
      .where('id', '=', item.id)
      // After a lost database connection two workers can run one job, and the slower must not change the outcome.
      .$if(result.status !== undefined, (query) => query.where('status', 'in', ['received', 'processing']))
      .returningAll()
      .executeTakeFirstOrThrow();

    if (completedStep?.consumesPendingFile) {
      await deletePendingFile(transaction, item.id);
    }
    if (Object.keys(result).some((column) => !UNSEARCHABLE_COLUMNS.includes(column))) {
      await indexItems(transaction, [item.id]);
    }
    return updatedItem;
  });
}
