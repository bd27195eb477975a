import { sql, type Kysely } from 'kysely';
import { addOwnerPolicy } from '../ownerPolicy.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE billing_customers (
      owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      customer_id text NOT NULL UNIQUE
    );

    CREATE TABLE subscriptions (
      id text PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('paid', 'pending', 'declined', 'overdue', 'suspended', 'ended')),
      billing_period text NOT NULL CHECK (billing_period IN ('monthly', 'yearly')),
      period_ends_at timestamptz NOT NULL,
      ends_at timestamptz,
      expires_at timestamptz,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON subscriptions (owner_id);

    CREATE INDEX ON users (plan_expires_at) WHERE plan = 'premium';
  `.execute(database);
  for (const table of ['billing_customers', 'subscriptions']) {
    await addOwnerPolicy(database, table);
  }
}
