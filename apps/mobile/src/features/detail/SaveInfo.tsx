import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../ui';
import { ItemMeta } from '../items/ItemMeta';
import { joinMetaParts } from '../items/itemTexts';
import { SourceBadge } from '../items/SourceBadge';

/** Where and when the item was saved. */
export function SaveInfo({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { toDateTime, formatRelativeDay, formatRelativeDayAndTime } = useFormatter();
  const isToday = toDateTime(item.createdAt).hasSame(toDateTime(Date.now()), 'day');
  const savedAt = isToday ? formatRelativeDayAndTime(item.createdAt) : formatRelativeDay(item.createdAt);

  return (
    <ItemMeta type={item.type} text={joinMetaParts([t(`detail.savedFrom.${item.source}`), savedAt])}>
      <SourceBadge source={item.source} />
    </ItemMeta>
  );
}
