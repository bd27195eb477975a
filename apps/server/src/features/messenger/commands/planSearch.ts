import { MAX_QUERY_LENGTH, type ItemSummary } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import { MAX_ROW_TITLE_LENGTH } from '../../../adapters/messenger/messagePayloads.ts';
import type { ListRow } from '../../../adapters/messenger/messengerGateway.ts';
import { searchItems } from '../../search/searchItems.ts';
import { findRelatedItems } from '../../search/findRelatedItems.ts';
import { formatDate } from '../formatDate.ts';
import { planAnswer, type MessageContext, type MessagePlan } from '../messagePlan.ts';
import { sendReply } from '../replies.ts';
import { buildSelectionId } from './sendSelectedItem.ts';

/** WhatsApp's limit for a list. */
const MAX_ROW_COUNT = 10;

/** The description repeats a title that the row truncates. Otherwise it shows the matching text. */
function buildRow({ user, t }: MessageContext, item: ItemSummary, snippetText?: string): ListRow {
  const title = getDisplayTitle(item, t);
  const detail = title.length > MAX_ROW_TITLE_LENGTH ? title : (snippetText ?? t(`item.types.${item.type}`));
  const date = formatDate(new Date(item.createdAt), user, { dateStyle: 'medium' });
  return {
    selectionId: buildSelectionId(item.id),
    title,
    description: t('chat.search.rowDescription', { date, detail }),
  };
}

function planList({ t }: MessageContext, text: string, rows: ListRow[]): MessagePlan {
  const content = { kind: 'list', text, buttonLabel: t('chat.search.button'), rows } as const;
  return { isReadOnly: true, applyPlan: (context) => sendReply(context, { content }) };
}

async function planRelatedSearch(context: MessageContext, query: string): Promise<MessagePlan> {
  const { services, user, t } = context;
  const items = await findRelatedItems(services, user, { q: query });
  if (items.length === 0) {
    return planAnswer(t('chat.search.noResults', { query }));
  }
  const rows = items.slice(0, MAX_ROW_COUNT).map((item) => buildRow(context, item));
  return planList(context, t('chat.search.relatedResults', { query }), rows);
}

export async function planSearch(context: MessageContext, query: string): Promise<MessagePlan> {
  const { services, user, t } = context;
  if (!query) {
    return planAnswer(t('chat.search.usage'));
  }
  if (query.length > MAX_QUERY_LENGTH) {
    return planAnswer(t('chat.search.tooLong', { limit: MAX_QUERY_LENGTH }));
  }

  const { results, total } = await searchItems(services, user, { q: query, limit: MAX_ROW_COUNT });
  const rows = results.map(({ item, snippet }) => buildRow(context, item, snippet?.text));
  if (rows.length === 0) {
    return planRelatedSearch(context, query);
  }
  const text =
    total > rows.length
      ? t('chat.search.bestResults', { shownCount: rows.length, total, query })
      : t('chat.search.results', { count: total, query });
  return planList(context, text, rows);
}
