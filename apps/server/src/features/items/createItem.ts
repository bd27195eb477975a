import type { Item, NewItem } from '@save-search/contract';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { clampClientTime } from './clientTime.ts';
import { buildLinkContent, buildTextContent, type ItemContent, type ItemDraft } from './itemDrafts.ts';
import { readItem } from './itemQueries.ts';
import { saveItem } from './saveItem.ts';

type AppSave = Pick<NewItem, 'id' | 'note' | 'tags' | 'createdAt'>;

export function saveFromApp(
  services: Services,
  user: User,
  { id, note, tags, createdAt }: AppSave,
  content: ItemContent,
): Promise<Item> {
  const now = services.clock.getNow();
  const draft: ItemDraft = {
    ...content,
    id,
    source: 'app',
    note,
    tagNames: tags,
    createdAt: clampClientTime(createdAt, now),
  };
  return runAsUser(services.database, user.id, async (transaction) => {
    const { itemId } = await saveItem(transaction, user, draft, now);
    return readItem(services, transaction, itemId);
  });
}

export function createItem(services: Services, user: User, newItem: NewItem): Promise<Item> {
  const content = newItem.type === 'link' ? buildLinkContent(newItem.url) : buildTextContent(newItem.note);
  return saveFromApp(services, user, newItem, content);
}
