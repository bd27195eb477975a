import type { ItemSummary } from '@save-search/contract';
import { getDisplayTitle, joinMetaParts } from '@save-search/locales';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, useFormatter } from '../../ui';
import { ItemThumbnail } from '../items/ItemThumbnail';

/** One of the user's own items in a sheet's list. */
export function ItemRow({ item, control }: { item: ItemSummary; control: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();

  return (
    <ListRow
      leading={<ItemThumbnail item={item} width={48} />}
      title={getDisplayTitle(item, t)}
      subtitle={joinMetaParts([t(`item.types.${item.type}`), formatShortDate(item.createdAt)])}
      control={control}
    />
  );
}
