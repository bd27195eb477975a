import type { ItemKey, PullRequest, PullResponse, SyncCursor } from '@save-search/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf, runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { getAccount } from '../accounts/accounts.ts';

type Changes = Pick<PullResponse, 'changedItems' | 'purgedIds' | 'hasUncachedChanges'>;

function toItemKey({ id, createdAt }: { id: string; createdAt: Date }): ItemKey {
  return { id, createdAt: createdAt.toISOString() };
}

function buildWindowCondition({ windowStart }: SyncCursor): Expression<SqlBool> {
  return windowStart ? sql`(items.created_at, items.id) >= (${windowStart.createdAt}, ${windowStart.id})` : sql`true`;
}

async function readCurrentCursor(transaction: Transaction, ownerId: string, windowSize: number): Promise<SyncCursor> {
  // A restored dump gives the table a new OID. Its versions can be behind a client's cursor.
  const { generation, version } = await transaction
    .selectFrom('itemChanges')
    .select([
      sql<number>`'item_changes'::regclass::oid`.as('generation'),
      sql<string>`coalesce(max(version), 0)`.as('version'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();

  const [lastItem, olderItem] = await transaction
    .selectFrom('items')
    .select(['id', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .offset(windowSize - 1)
    .limit(2)
    .execute();
  return { generation, version: Number(version), windowStart: lastItem && olderItem ? toItemKey(lastItem) : null };
}

async function listItemKeys(
  transaction: Transaction,
  ownerId: string,
  condition: Expression<SqlBool>,
): Promise<ItemKey[]> {
  const items = transaction
    .selectFrom('items')
    .select(['id', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where(condition);
  // Each half of the union has its own partial index.
  const rows = await items
    .where('deletedAt', 'is', null)
    .unionAll(items.where('deletedAt', 'is not', null))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(toItemKey);
}

async function readChanges(
  transaction: Transaction,
  ownerId: string,
  { afterVersion, isCached }: { afterVersion: number; isCached: Expression<SqlBool> },
): Promise<Changes> {
  const changes = transaction
    .selectFrom('itemChanges')
    .where('itemChanges.ownerId', '=', ownerId)
    .where('version', '>', String(afterVersion));
  const changedItems = changes
    .innerJoin('items', (join) => join.onRef('items.id', '=', 'itemId').on('items.ownerId', '=', ownerId))
    .select(['items.id', 'items.createdAt']);

  const cachedRows = await changedItems.where(isCached).orderBy('createdAt', 'desc').orderBy('id', 'desc').execute();
  const uncachedRow = await changedItems
    .where(({ not }) => not(isCached))
    .limit(1)
    .executeTakeFirst();
  const tombstones = await changes
    .leftJoin('items', (join) => join.onRef('items.id', '=', 'itemId').on('items.ownerId', '=', ownerId))
    .select('itemId')
    .where('items.id', 'is', null)
    .execute();

  return {
    changedItems: cachedRows.map(toItemKey),
    purgedIds: tombstones.map((tombstone) => tombstone.itemId),
    hasUncachedChanges: uncachedRow !== undefined,
  };
}

/** The cursor is read before the changes, so a concurrent change can be reported twice but never skipped. */
async function pullItemChanges(
  transaction: Transaction,
  ownerId: string,
  { cursor: previousCursor, windowSize, retainedIds }: PullRequest,
): Promise<Omit<PullResponse, 'account' | 'serverTime'>> {
  const cursor = await readCurrentCursor(transaction, ownerId, windowSize);
  const isInWindow = buildWindowCondition(cursor);
  if (previousCursor?.generation !== cursor.generation || previousCursor.version > cursor.version) {
    const changedItems = await listItemKeys(transaction, ownerId, isInWindow);
    return { cursor, isReset: true, changedItems, purgedIds: [], hasUncachedChanges: true };
  }

  const isCached = sql<SqlBool>`(${isInWindow} OR ${isAnyOf('items.id', retainedIds)})`;
  const changes = await readChanges(transaction, ownerId, { afterVersion: previousCursor.version, isCached });
  const hasEnteredWindow = sql<SqlBool>`${isInWindow} AND NOT ${buildWindowCondition(previousCursor)}`;
  const enteredItems = await listItemKeys(transaction, ownerId, hasEnteredWindow);
  return { ...changes, cursor, isReset: false, changedItems: [...changes.changedItems, ...enteredItems] };
}

export async function pullChanges(services: Services, user: User, request: PullRequest): Promise<PullResponse> {
  const [itemChanges, account] = await Promise.all([
    runAsUser(services.database, user.id, (transaction) => pullItemChanges(transaction, user.id, request)),
    getAccount(services, user),
  ]);
  return { ...itemChanges, account, serverTime: services.clock.getNow().toISOString() };
}
