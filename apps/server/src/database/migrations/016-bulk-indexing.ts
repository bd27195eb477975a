import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- New entries go to the index's pending list. Merging it updates a lexeme once for a batch, not once for each item.
    ALTER INDEX search_entries_text_index SET (fastupdate = on);

    -- Every search scans the whole pending list, so it is merged at once. If another transaction is merging, this one
    -- does not wait: its entries are searchable in the list, and the next insert merges them.
    CREATE FUNCTION merge_pending_entries() RETURNS trigger
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    BEGIN
      IF pg_try_advisory_xact_lock(hashtextextended('pending_entries', 0)) THEN
        PERFORM gin_clean_pending_list('search_entries_text_index');
      END IF;
      RETURN NULL;
    END $$;

    CREATE TRIGGER merge_pending AFTER INSERT ON search_entries
      FOR EACH STATEMENT EXECUTE FUNCTION merge_pending_entries();
  `.execute(database);
}
