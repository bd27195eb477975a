import pg from 'pg';
import { PrerequisiteError } from './prerequisiteError.ts';

export const INSUFFICIENT_PRIVILEGE_CODE = '42501';

const LOGIN_HINT = `Start PostgreSQL 15 or later and set DATABASE_URL, or create the default login:
  Debian:   sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"
  Homebrew: psql postgres -c "CREATE ROLE postgres LOGIN CREATEDB CREATEROLE PASSWORD 'postgres'"`;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the maintenance database of the server at `databaseUrl`. */
async function queryServer(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new PrerequisiteError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). ${LOGIN_HINT}`,
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database, or a copy of the one at `templateUrl`. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? pg.escapeIdentifier(getDatabaseName(templateUrl)) : 'template0';
  try {
    await queryServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new PrerequisiteError(`Cannot create the database ${name}. The role in DATABASE_URL needs CREATEDB.`);
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    await createDatabase(databaseUrl);
  }
}

/** Commits in later connections do not wait for the disk, so a crash of PostgreSQL can lose them. */
export async function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await queryServer(databaseUrl, `ALTER DATABASE ${pg.escapeIdentifier(name)} SET synchronous_commit = off`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  // `WITH (FORCE)` would also terminate an autovacuum worker, which only a superuser may do.
  await queryServer(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(name)} AND usename = current_user`,
  );
  await queryServer(databaseUrl, `DROP DATABASE ${pg.escapeIdentifier(name)}`);
}
