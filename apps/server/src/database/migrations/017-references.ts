import { sql, type Kysely } from 'kysely';
import { getUrlKey } from '../../features/items/deduplicationKey.ts';
import { addOwnerPolicy } from '../ownerPolicy.ts';

const createReminderReferences = sql`
  CREATE TABLE message_reminders (
    message_id text PRIMARY KEY,
    reminder_id uuid NOT NULL REFERENCES reminders ON DELETE CASCADE,
    owner_id uuid NOT NULL
  );
  CREATE INDEX ON message_reminders (reminder_id);

  ALTER TABLE outbound_messages ADD reminder_id uuid REFERENCES reminders ON DELETE SET NULL;
  CREATE INDEX ON outbound_messages (reminder_id) WHERE reminder_id IS NOT NULL;
`;

/** `getUrlKey` keeps more kinds of fragment than it did at schema 015, and a stored key must equal a computed one. */
async function updateUrlKeys(database: Kysely<unknown>): Promise<void> {
  const links = await sql<{ id: string; url: string }>`
    SELECT id, url FROM items WHERE url LIKE '%#%' AND deduplication_key LIKE 'url:%'
  `.execute(database);
  for (const { id, url } of links.rows) {
    const key = getUrlKey(url);
    await sql`
      UPDATE items SET deduplication_key = ${key}
      WHERE id = ${id}
        AND NOT EXISTS (SELECT FROM items AS other WHERE owner_id = items.owner_id AND deduplication_key = ${key})
    `.execute(database);
  }

  const destinations = await sql<{ id: string; url: string }>`
    SELECT id, destination_url AS url FROM items WHERE destination_url LIKE '%#%'
  `.execute(database);
  for (const { id, url } of destinations.rows) {
    await sql`UPDATE items SET destination_key = ${getUrlKey(url)} WHERE id = ${id}`.execute(database);
  }
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createReminderReferences.execute(database);
  await addOwnerPolicy(database, 'message_reminders');
  await sql`ALTER TABLE tags ADD former_name_keys text[] NOT NULL DEFAULT '{}'`.execute(database);
  await updateUrlKeys(database);
}
