import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Roles are cluster-wide, so another database can create or grant this one concurrently.
    DO $$ BEGIN
      IF to_regrole('save_search_user') IS NULL THEN
        CREATE ROLE save_search_user NOLOGIN;
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$;

    DO $$ BEGIN
      IF NOT pg_has_role('save_search_user', 'USAGE') THEN
        GRANT save_search_user TO CURRENT_USER;
      END IF;
    EXCEPTION WHEN unique_violation THEN NULL;
    END $$;

    -- A transaction-local setting reads as '' after its transaction ends.
    CREATE FUNCTION get_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
      RETURN nullif(current_setting('app.user_id', true), '')::uuid;

    -- The queue's tables are closed to save_search_user, so this function runs as their owner.
    CREATE FUNCTION enqueue_jobs(specs jsonb) RETURNS void
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
    BEGIN
      PERFORM graphile_worker.add_jobs(ARRAY(
        SELECT spec FROM jsonb_populate_recordset(NULL::graphile_worker.job_spec, specs) spec
      ));
    END $$;
    REVOKE EXECUTE ON FUNCTION enqueue_jobs FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION enqueue_jobs TO save_search_user;

    CREATE TABLE rate_limits (
      name text,
      subject_hash text,
      use_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (name, subject_hash)
    );
    ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;
  `.execute(database);
}
