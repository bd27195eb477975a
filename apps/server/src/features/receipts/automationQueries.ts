import type { Automation, AutomationList } from '@save-search/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { resolveReceiptTagName } from '../../adapters/ai/tagging/tagNames.ts';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { selectTableRows } from './tableRows.ts';

export const isPhotoOrPdf = sql<boolean>`
  (items.type = 'photo' OR (items.type = 'document' AND items.mime_type = 'application/pdf'))
`;

const pendingItemCount = sql<number>`(
  SELECT count(*)::integer FROM item_tags JOIN items ON items.id = item_id
  WHERE tag_id = trigger_tag_id AND items.owner_id = automations.owner_id AND deleted_at IS NULL AND ${isPhotoOrPdf}
    AND NOT EXISTS (SELECT FROM receipt_rows WHERE table_id = automations.table_id AND item_id = items.id)
)`;

function selectAutomations(
  transaction: Transaction,
  ownerId: string,
): SelectQueryBuilder<Tables, 'automations', Automation> {
  return transaction
    .selectFrom('automations')
    .leftJoin(selectTableRows(ownerId), 'tableRows.automationId', 'automations.id')
    .select([
      'automations.id',
      'automations.tableId',
      'kind',
      'triggerTagId',
      'monthlySummary',
      sql<string | null>`(SELECT name FROM tags WHERE id = trigger_tag_id)`.as('triggerTagName'),
      sql<number>`count(table_rows.id)::integer`.as('rowCount'),
      sql<number>`count(*) FILTER (WHERE is_flagged)::integer`.as('flaggedRowCount'),
      pendingItemCount.as('pendingItemCount'),
    ])
    .where('automations.ownerId', '=', ownerId)
    .groupBy('automations.id');
}

class AutomationNotFoundError extends ApiError {
  constructor(automationId: string) {
    super('not_found', `Automation ${automationId} does not exist`);
  }
}

/** Returns the name that automatic tagging gives the user's receipts. */
async function suggestTagName(transaction: Transaction, user: User): Promise<string> {
  const existingTags = await transaction
    .selectFrom('tags')
    .select(['name', 'formerNameKeys'])
    .where('ownerId', '=', user.id)
    .execute();
  return resolveReceiptTagName({ existingTags, locale: user.locale });
}

export function listAutomations({ database }: Services, user: User): Promise<AutomationList> {
  return runAsUser(database, user.id, async (transaction) => ({
    automations: await selectAutomations(transaction, user.id)
      .orderBy('triggerTagName')
      .orderBy('automations.id')
      .execute(),
    suggestedTagName: await suggestTagName(transaction, user),
  }));
}

export function readAutomation(transaction: Transaction, user: User, automationId: string): Promise<Automation> {
  return selectAutomations(transaction, user.id)
    .where('automations.id', '=', automationId)
    .executeTakeFirstOrThrow(() => new AutomationNotFoundError(automationId));
}

export async function assertAutomationOwner(transaction: Transaction, user: User, automationId: string): Promise<void> {
  await transaction
    .selectFrom('automations')
    .select('id')
    .where('id', '=', automationId)
    .where('ownerId', '=', user.id)
    .executeTakeFirstOrThrow(() => new AutomationNotFoundError(automationId));
}
