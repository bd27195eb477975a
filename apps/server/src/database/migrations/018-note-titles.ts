import { deriveTitle } from '@save-search/text';
import { sql, type Kysely } from 'kysely';

/** At schema 017, a note's derived title can contain its tags, which the viewers of a share must not see. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const notes = await sql<{ id: string; note: string }>`
    SELECT id, note FROM items WHERE type = 'text' AND note LIKE '%#%'
  `.execute(database);
  for (const { id, note } of notes.rows) {
    const title = deriveTitle(note);
    await sql`
      UPDATE items SET derived_title = ${title}, title = CASE WHEN is_title_provisional THEN ${title} ELSE title END
      WHERE id = ${id}
    `.execute(database);
  }
}
