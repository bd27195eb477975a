import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import { SECOND_MS } from '../../clock.ts';
import { runAsUser, type Transaction } from '../../database/database.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { findActiveUser } from '../accounts/users.ts';
import { enqueueProcessing } from '../items/itemJobs.ts';
import { restartProcessing } from '../items/retryItem.ts';
import { deleteOrphanedFiles } from '../processing/itemFiles.ts';
import { pageStep, storeLinkFiles } from '../processing/links/pageStep.ts';
import { readCapturedPage } from '../processing/links/readPage.ts';
import { findSite } from '../processing/links/sites.ts';
import type { StepContext } from '../processing/step.ts';
import { storeResult } from '../processing/storeResult.ts';

const MAX_ATTEMPT_COUNT = 4;
const PROCESSING_POLL_INTERVAL_MS = 3 * SECOND_MS;

const payloadSchema = z.object({ ownerId: idSchema, captureId: idSchema });
type CapturePayload = z.infer<typeof payloadSchema>;

export const applyPageCaptureJob: JobType<CapturePayload> = {
  name: 'apply_page_capture',
  queue: 'processing',
  payloadSchema,
};

/** Queues `html` as the new content of a link that is already saved, whose page may have been paywalled or unreachable. */
export async function enqueuePageCapture(
  transaction: Transaction,
  capture: { ownerId: string; itemId: string; html: Buffer },
): Promise<void> {
  const { id } = await transaction.insertInto('pageCaptures').values(capture).returning('id').executeTakeFirstOrThrow();
  await enqueueJobs(transaction, applyPageCaptureJob, [{ payload: { ownerId: capture.ownerId, captureId: id } }]);

  // The capture waits for the item's processing, which for an imported link can be behind thousands of others.
  const waitingItem = await transaction
    .selectFrom('items')
    .select(['id', 'ownerId', 'type'])
    .where('id', '=', capture.itemId)
    .where('source', '=', 'import')
    .where('status', '=', 'received')
    .executeTakeFirst();
  if (waitingItem) {
    await enqueueProcessing(transaction, waitingItem);
  }
}

/** Shorter text never replaces the article, because the page may have gone behind a paywall since. */
async function replaceArticle(context: StepContext, html: Buffer): Promise<void> {
  const { services, item } = context;
  const url = new URL(item.destinationUrl ?? item.url ?? '');
  // The site's API gave better data than its page has.
  if (findSite(url)?.readUrl && item.articleText) {
    return;
  }
  const content = await readCapturedPage(context, url, html);
  if (!content?.articleText || content.articleText.length < (item.articleText?.length ?? 0)) {
    return;
  }

  // The archive is written first, because a phone downloads it again when the text changes.
  const { imageUrl, archive, ...columns } = content;
  const fileColumns = await storeLinkFiles(context, { imageUrl, archive });
  await storeResult(context, { ...columns, ...fileColumns }, pageStep);
  // With its page step completed, processing only tags the item and marks it ready.
  await runAsUser(services.database, item.ownerId, (transaction) =>
    restartProcessing(transaction, item, services.clock.getNow()),
  );
}

export async function applyPageCapture(services: Services, payload: CapturePayload, attempt: number): Promise<void> {
  const { database } = services;
  const user = await findActiveUser(database, payload.ownerId);
  const captureQuery = database.selectFrom('pageCaptures').where('pageCaptures.id', '=', payload.captureId);
  const item = await captureQuery.innerJoin('items', 'items.id', 'itemId').selectAll('items').executeTakeFirst();
  if (!user || !item) {
    return;
  }

  if (item.status === 'received' || item.status === 'processing') {
    // The item's queued or running fetch would overwrite the captured article.
    await enqueueJobs(database, applyPageCaptureJob, [{ payload, delayMs: PROCESSING_POLL_INTERVAL_MS }]);
    return;
  }
  // HTML that has failed every attempt is dropped, and the item keeps its content.
  if (item.type === 'link' && attempt <= MAX_ATTEMPT_COUNT) {
    const { html } = await captureQuery.select('html').executeTakeFirstOrThrow();
    await replaceArticle({ services, user, item }, html).finally(() =>
      deleteOrphanedFiles(services, { ownerId: user.id, itemId: item.id }),
    );
  }
  await database.deleteFrom('pageCaptures').where('id', '=', payload.captureId).execute();
}
