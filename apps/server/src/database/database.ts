import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  sql,
  type Expression,
  type QueryCompiler,
  type RawBuilder,
  type SqlBool,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { toStorableText } from '../storableText.ts';
import type { Tables } from './tables/index.ts';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const DEFAULT_POOL_SIZE = 16;

/** Covers the text that no request has validated, such as that of a page or a PDF. */
function toStorableValue(value: unknown): unknown {
  if (typeof value === 'string') {
    return toStorableText(value);
  }
  return Array.isArray(value) ? value.map(toStorableValue) : value;
}

class StorableTextCompiler extends PostgresQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(toStorableValue(parameter));
  }
}

class StorableTextDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new StorableTextCompiler();
  }
}

export function createPool(connectionString: string, size: number, logger: Logger): pg.Pool {
  // JIT compilation takes longer than any query of this application.
  const pool = new pg.Pool({ connectionString, max: size, options: '-c jit=off' });
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection closed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Queries name tables and columns in camelCase. Keys inside JSON values are not converted. */
export function connectDatabase(connectionString: string, logger: Logger, poolSize = DEFAULT_POOL_SIZE): Database {
  return new Kysely<Tables>({
    dialect: new StorableTextDialect({ pool: createPool(connectionString, poolSize, logger) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `callback` in a transaction in which row-level security hides other users' rows. */
export function runAsUser<Result>(
  database: Database,
  userId: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // Setting `role` this way is SET LOCAL ROLE, in the same round trip as the user ID.
    await sql`SELECT set_config('role', 'save_search_user', true), set_config('app.user_id', ${userId}, true)`.execute(
      transaction,
    );
    return callback(transaction);
  });
}

/** Encodes `value` for a `jsonb` column. */
export function toJson<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value, (_key, nestedValue) => toStorableValue(nestedValue))}::jsonb`;
}

/** Like `IN`, with one parameter, so `values` can be empty or longer than PostgreSQL's parameter limit. */
export function isAnyOf(column: string, values: readonly (string | number)[]): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = ANY(${values})`;
}

/**
 * Checks the owner of an item that is looked up by ID. `IS TRUE` keeps the check from being an index condition: for an
 * owner who is missing from the statistics, the planner expects one item, and would scan all of that owner's items.
 */
export function isItemOwnedBy(userId: string): Expression<SqlBool> {
  return sql<SqlBool>`(items.owner_id = ${userId}) IS TRUE`;
}
