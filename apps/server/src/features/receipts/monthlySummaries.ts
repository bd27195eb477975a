import { MONTHLY_SUMMARY_TIME, type ReceiptMonth } from '@save-search/contract';
import { createNumberFormatter, getTranslator } from '@save-search/locales';
import { DateTime } from 'luxon';
import type { Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { AutomationRow } from '../../database/tables/receipts.ts';
import { getRegionalLocale } from '../../regionalLocale.ts';
import type { Services } from '../../services.ts';
import { buildPremiumCondition } from '../accounts/plans.ts';
import { findActiveUser } from '../accounts/users.ts';
import type { Notice } from '../notifications/renderNotice.ts';
import { sendNotifications } from '../notifications/sendNotifications.ts';
import { readMonths } from './monthTotals.ts';
import { updateTable } from './updateTable.ts';

/** A month starts here before it starts in any other time zone. */
const EARLIEST_TIMEZONE = 'UTC+14';
const MONTH_FORMAT = { month: 'long', year: 'numeric', calendar: 'gregory' } as const;

/** Returns the latest month, as `YYYY-MM`, whose summary is due at `now`. */
export function getDueSummaryMonth(now: Date, timezone: string): string {
  const localTime = DateTime.fromJSDate(now, { zone: timezone });
  const isBeforeSummaryTime = localTime.day === 1 && localTime.toFormat('HH:mm') < MONTHLY_SUMMARY_TIME;
  return localTime.minus({ months: isBeforeSummaryTime ? 2 : 1 }).toFormat('yyyy-MM');
}

/** Returns the trigger tag's name if the owner has several tables, whose summaries would otherwise look alike. */
async function findDistinguishingTagName(transaction: Transaction, automation: AutomationRow): Promise<string | null> {
  const automations = await transaction
    .selectFrom('automations')
    .leftJoin('tags', 'tags.id', 'automations.triggerTagId')
    .select(['automations.id', 'tags.name'])
    .where('automations.ownerId', '=', automation.ownerId)
    .execute();
  return automations.length > 1 ? (automations.find(({ id }) => id === automation.id)?.name ?? null) : null;
}

function buildNotice(user: User, { month, rowCount, totals }: ReceiptMonth, tagName: string | null): Notice {
  const t = getTranslator(user.locale);
  const locale = getRegionalLocale(user);
  const monthName = DateTime.fromISO(month, { locale }).toLocaleString(MONTH_FORMAT);
  const { formatMoney } = createNumberFormatter(locale);
  const amounts = totals.map(({ amount, currency }) => formatMoney(amount, currency));
  return {
    kind: 'monthly_summary',
    month: tagName ? t('receipts.summary.monthWithTag', { month: monthName, tag: tagName }) : monthName,
    receiptCount: rowCount,
    totals: new Intl.ListFormat(locale).format(amounts),
  };
}

/** Returns undefined if another worker has claimed `month`. */
function claimMonth(transaction: Transaction, automationId: string, month: string): Promise<AutomationRow | undefined> {
  return transaction
    .updateTable('automations')
    .set({ summarizedMonth: month })
    .where('id', '=', automationId)
    .where('summarizedMonth', '<', month)
    .returningAll()
    .executeTakeFirst();
}

/** A month is claimed even while the summary is off, so that turning it on sends nothing before the next 1st. */
function sendSummary(services: Services, automationId: string, month: string): Promise<void> {
  return services.database.transaction().execute(async (transaction) => {
    const automation = await claimMonth(transaction, automationId, month);
    const user = automation && (await findActiveUser(transaction, automation.ownerId));
    if (!user || !automation.monthlySummary) {
      return;
    }
    const summary = (await readMonths(transaction, user, automationId)).find((candidate) => candidate.month === month);
    if (summary && summary.totals.length > 0) {
      const notice = buildNotice(user, summary, await findDistinguishingTagName(transaction, automation));
      await sendNotifications(services, transaction, [{ user, notice }]);
    }
  });
}

export async function sendDueSummaries(services: Services): Promise<void> {
  const now = services.clock.getNow();
  const candidates = await services.database
    .selectFrom('automations')
    .innerJoin('users', 'users.id', 'automations.ownerId')
    .select(['automations.id', 'ownerId', 'tableId', 'summarizedMonth', 'timezone'])
    .where('summarizedMonth', '<', getDueSummaryMonth(now, EARLIEST_TIMEZONE))
    .where(buildPremiumCondition(now))
    .execute();
  const dueAutomations = candidates
    .map((automation) => ({ ...automation, dueMonth: getDueSummaryMonth(now, automation.timezone) }))
    .filter(({ summarizedMonth, dueMonth }) => summarizedMonth < dueMonth);

  for (const automation of dueAutomations) {
    try {
      // After a renewal or downtime, the month can have receipts without a row.
      await updateTable(services, automation);
      await sendSummary(services, automation.id, automation.dueMonth);
    } catch (error) {
      services.logger.error({ error, automationId: automation.id }, 'Monthly summary failed and will be retried');
    }
  }
}
