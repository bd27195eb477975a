import { sql } from 'kysely';
import type { Transaction } from './database.ts';

/** Tells the user's open apps to read their data again, for a table that has no trigger that does so. */
export async function announceChange(transaction: Transaction, userId: string): Promise<void> {
  await sql`SELECT pg_notify('user_changes', ${userId})`.execute(transaction);
}
