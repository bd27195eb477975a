import { getItemPath, idSchema } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import { isItemOwnedBy } from '../../../database/database.ts';
import type { ItemRow } from '../../../database/tables/items.ts';
import type { StoredContent } from '../../../database/tables/notifications.ts';
import type { PlanContext } from '../messagePlan.ts';
import { sendReply, sendText } from '../replies.ts';

const SELECTION_PREFIX = 'item:';

export function buildSelectionId(itemId: string): string {
  return SELECTION_PREFIX + itemId;
}

function findSelectedItem({ transaction, user }: PlanContext, selectionId: string): Promise<ItemRow | undefined> {
  const itemId = idSchema.safeParse(selectionId.replace(SELECTION_PREFIX, '')).data;
  return transaction
    .selectFrom('items')
    .selectAll()
    .where('id', '=', itemId ?? null)
    .where(isItemOwnedBy(user.id))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Returns null for a file that is not in the media store yet. */
function buildOriginalContent(item: ItemRow): StoredContent | null {
  const { type, title, note, url, lat, lng, mediaKey, mimeType } = item;
  if (type === 'text') {
    return { kind: 'text', text: note || title };
  }
  if (type === 'link') {
    return { kind: 'text', text: `${title}\n${url}`, hasLinkPreview: true };
  }
  if (lat !== null && lng !== null) {
    const labels = { placeName: item.placeName ?? undefined, placeAddress: item.placeAddress ?? undefined };
    return { kind: 'location', location: { lat, lng, ...labels } };
  }
  if (mediaKey && mimeType) {
    return { kind: 'file', mediaKey, mimeType, fileName: item.fileName ?? type, caption: note };
  }
  return null;
}

/** Sends the chosen search result in its original form, or else as a link that opens it in the app. */
export async function sendSelectedItem(context: PlanContext, selectionId: string): Promise<void> {
  const { services, t } = context;
  const item = await findSelectedItem(context, selectionId);
  if (!item) {
    return sendText(context, t('chat.selection.missing'));
  }
  const values = { title: getDisplayTitle(item, t), url: services.settings.publicUrl + getItemPath(item.id) };
  const appLink: StoredContent = { kind: 'text', text: t('chat.selection.openInApp', values) };
  const content = buildOriginalContent(item);
  await sendReply(context, { itemId: item.id, content: content ?? appLink, fallbackContent: content && appLink });
}
