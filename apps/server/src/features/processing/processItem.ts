import type { ProcessingErrorCode } from '@save-search/contract';
import { isItemOwnedBy, runAsUser } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import type { Services } from '../../services.ts';
import { findActiveUser } from '../accounts/users.ts';
import { enqueueImportedItems, enqueueProcessing, type ItemJobPayload } from '../items/itemJobs.ts';
import { tagItem } from '../tagging/tagItem.ts';
import { extractItemReceipt } from './files/itemReceipt.ts';
import { deleteOrphanedFiles } from './itemFiles.ts';
import { toProcessingError } from './processingError.ts';
import { runSteps } from './runSteps.ts';
import type { StepContext } from './step.ts';
import { storeResult } from './storeResult.ts';

/** The first attempt and three retries. */
const MAX_ATTEMPT_COUNT = 4;

/** Returns undefined if the item is ready, failed or purged, or its account is deleted. */
async function findUnprocessedItem(services: Services, payload: ItemJobPayload): Promise<StepContext | undefined> {
  const [user, item] = await Promise.all([
    findActiveUser(services.database, payload.ownerId),
    services.database
      .selectFrom('items')
      .selectAll()
      .where('id', '=', payload.itemId)
      .where(isItemOwnedBy(payload.ownerId))
      .where('status', 'in', ['received', 'processing'])
      .executeTakeFirst(),
  ]);
  return user && item && { services, user, item };
}

/** The steps of the item's new type run in that type's queue, so OCR never occupies a worker for links and notes. */
function requeueItem({ database }: Services, item: ItemRow): Promise<void> {
  return runAsUser(database, item.ownerId, (transaction) =>
    item.source === 'import'
      ? enqueueImportedItems(transaction, { ownerId: item.ownerId, itemIds: [item.id] })
      : enqueueProcessing(transaction, item),
  );
}

function applyTags(context: StepContext): Promise<void> {
  const { isReceipt } = extractItemReceipt(context);
  return tagItem(context.services, { itemId: context.item.id, isReceipt });
}

async function completeItem(context: StepContext): Promise<void> {
  const item = await runSteps(context);
  if (item.type !== context.item.type) {
    await requeueItem(context.services, item);
    return;
  }
  await applyTags({ ...context, item });
  await storeResult(context, { status: 'ready' });
}

/** The state is stored first, because tagging can be what fails. */
async function failItem(context: StepContext, processingError: ProcessingErrorCode): Promise<void> {
  const item = await storeResult(context, { status: 'failed', processingError });
  await applyTags({ ...context, item });
}

async function runAttempt(context: StepContext, attempt: number): Promise<void> {
  if (attempt > MAX_ATTEMPT_COUNT) {
    // The last attempt stored no state, so its process crashed. This item can be the cause.
    await failItem(context, 'processing_failed');
    return;
  }
  try {
    await completeItem(context);
  } catch (cause) {
    const error = toProcessingError(cause);
    if (!error.isPermanent && attempt < MAX_ATTEMPT_COUNT) {
      throw error;
    }
    context.services.logger.warn({ error, itemId: context.item.id, attempt }, 'Item failed');
    await failItem(context, error.code);
  }
}

/** Brings an item to `ready` or `failed`, or throws so that the queue retries with backoff. `attempt` starts at 1. */
export async function processItem(services: Services, payload: ItemJobPayload, attempt: number): Promise<void> {
  try {
    const context = await findUnprocessedItem(services, payload);
    if (context) {
      await runAttempt(context, attempt);
    }
  } finally {
    await deleteOrphanedFiles(services, payload);
  }
}
