import { z } from 'zod';
import { accountSchema } from './accounts.ts';
import type { Endpoint } from './endpoint.ts';
import { itemSchema } from './itemModel.ts';
import { idSchema, timestampSchema } from './primitives.ts';

export const MAX_SYNC_WINDOW_SIZE = 5000;
export const SYNC_BATCH_SIZE = 50;

/** An item's position in a library, which is ordered by `createdAt` and then by `id`. */
const itemKeySchema = z.object({ id: idSchema, createdAt: timestampSchema });
export type ItemKey = z.infer<typeof itemKeySchema>;

const syncCursorSchema = z.object({
  /** Identifies the database. A restored dump has another value. */
  generation: z.int(),
  version: z.int(),
  /** A client caches the window: this item and all newer ones. Null if the window is the whole library. */
  windowStart: itemKeySchema.nullable(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

const pullRequestSchema = z.object({
  cursor: syncCursorSchema.nullable(),
  /** How many items the window has, not counting those in Trash. */
  windowSize: z.int().min(1).max(MAX_SYNC_WINDOW_SIZE),
  /** Items that the client caches even outside the window. */
  retainedIds: z.array(idSchema),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

const pullResponseSchema = z.object({
  cursor: syncCursorSchema,
  /** True if the request had no cursor of this database, so any cached item can be outdated. */
  isReset: z.boolean(),
  /** The changed items of the window and of `retainedIds`, then those that entered the window. Each is newest first. */
  changedItems: z.array(itemKeySchema),
  purgedIds: z.array(idSchema),
  /** True if an item that the client does not cache has changed. */
  hasUncachedChanges: z.boolean(),
  account: accountSchema,
  serverTime: timestampSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pullChangesEndpoint = {
  method: 'POST',
  url: '/api/v1/sync/pull',
  schema: {
    summary: 'List the cached items that changed after a cursor',
    body: pullRequestSchema,
    response: { 200: pullResponseSchema },
  },
} as const satisfies Endpoint;

export const getItemBatchEndpoint = {
  method: 'POST',
  url: '/api/v1/sync/items',
  schema: {
    summary: 'Read items by ID. An ID without an item is left out',
    body: z.object({ ids: z.array(idSchema).min(1).max(SYNC_BATCH_SIZE) }),
    response: { 200: z.object({ items: z.array(itemSchema) }) },
  },
} as const satisfies Endpoint;

/** The client's only message is its session token. The token is not in the URL, because proxies log URLs. */
export const SYNC_SOCKET_URL = '/api/v1/sync/socket';
/** The server closes the socket with this code if the session is invalid or revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The server's messages. The first `changed` confirms the subscription. */
export type SyncEvent = 'changed' | 'heartbeat';
