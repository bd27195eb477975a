import { existsSync } from 'node:fs';
import type { Transaction } from '../../src/database/database.ts';
import type { User } from '../../src/database/tables/accounts.ts';
import type { ItemDraft } from '../../src/features/items/itemDrafts.ts';
import { enqueueProcessing } from '../../src/features/items/itemJobs.ts';
import { saveItems } from '../../src/features/items/saveItem.ts';
import { createAutomation } from '../../src/features/receipts/automations.ts';
import type { Services } from '../../src/services.ts';
import { DEMO_USERS } from './data/users.ts';
import { buildDemoDrafts } from './demoDrafts.ts';
import { deprioritizeEnqueuedJobs } from './enqueuedJobs.ts';
import { seedDemoReminders } from './seedDemoReminders.ts';
import { seedDemoSharing } from './seedDemoSharing.ts';

const NO_FILES = { mediaKey: null, thumbnailKey: null, playbackKey: null, archiveKey: null };

/** Creates the demo users that are missing, and returns those that are not deleted. */
async function createDemoUsers({ database, clock }: Services): Promise<User[]> {
  const columns = {
    locale: 'en',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: clock.getNow(),
  } as const;
  await database
    .insertInto('users')
    .values(DEMO_USERS.map((demoUser) => ({ ...demoUser, ...columns })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const emails = DEMO_USERS.map((demoUser) => demoUser.email);
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', 'in', emails)
    .where('deletionRequestedAt', 'is', null)
    .execute();
}

/** Runs every processing step of a saved demo item again, which writes its files. The user's edits are kept. */
async function reprocessItem(transaction: Transaction, draft: ItemDraft): Promise<void> {
  const item = await transaction
    .updateTable('items')
    .set({ status: 'received', processingError: null, completedSteps: [], ...NO_FILES })
    .where('id', '=', draft.id)
    .returning(['id', 'ownerId', 'type'])
    .executeTakeFirstOrThrow();
  if (draft.pendingFile) {
    await transaction
      .insertInto('pendingFiles')
      .values({ itemId: item.id, ownerId: item.ownerId, content: draft.pendingFile })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await enqueueProcessing(transaction, item);
}

async function enqueueDemoLibrary({ database, clock }: Services, user: User): Promise<void> {
  // Dates are relative to the first seed, so a second one draws the same receipts.
  const drafts = (await buildDemoDrafts(user, user.createdAt)).map(({ draft }) => draft);
  await database.transaction().execute(async (transaction) => {
    const results = await saveItems(transaction, user, drafts, clock.getNow());
    for (const draft of drafts.filter((_, index) => results[index]?.outcome === 'replayed')) {
      await reprocessItem(transaction, draft);
    }
    await deprioritizeEnqueuedJobs(transaction);
  });
}

/**
 * Creates the demo users and queues their libraries for the real processing. The marker of a completed seed is in the
 * media store, so a new media directory beside a seeded database receives the files too.
 */
export async function seedDemoUsers(services: Services): Promise<void> {
  for (const user of await createDemoUsers(services)) {
    const markerKey = `${user.id}/demo/seeded`;
    if (!existsSync(services.mediaStore.getPath(markerKey))) {
      await enqueueDemoLibrary(services, user);
      if (user.plan === 'premium') {
        await seedDemoReminders(services, user);
        await seedDemoSharing(services, user);
        await createAutomation(services, user, { triggerTagName: 'receipt' });
      }
      await services.mediaStore.writeFile(markerKey, '');
    }
  }
}
