import type { ReceiptMonth } from '@save-search/contract';
import { sql } from 'kysely';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { assertAutomationOwner } from './automationQueries.ts';
import { selectTableRows } from './tableRows.ts';

/** PostgreSQL adds the amounts as decimals, and returns each sum as text. */
export async function readMonths(transaction: Transaction, user: User, automationId: string): Promise<ReceiptMonth[]> {
  const { rows } = await sql<ReceiptMonth>`
    SELECT month, sum(row_count)::integer AS row_count, coalesce(
      json_agg(json_build_object('currency', currency, 'amount', total::text) ORDER BY row_count DESC, currency)
        FILTER (WHERE total IS NOT NULL),
      '[]'
    ) AS totals
    FROM (
      SELECT month, currency, count(*) AS row_count, sum(amount) AS total
      FROM ${selectTableRows(user.id)}
      WHERE automation_id = ${automationId}
      GROUP BY month, currency
    ) AS currency_totals
    GROUP BY month
    ORDER BY month DESC
  `.execute(transaction);
  return rows;
}

export function listReceiptMonths({ database }: Services, user: User, automationId: string): Promise<ReceiptMonth[]> {
  return runAsUser(database, user.id, async (transaction) => {
    await assertAutomationOwner(transaction, user, automationId);
    return readMonths(transaction, user, automationId);
  });
}
