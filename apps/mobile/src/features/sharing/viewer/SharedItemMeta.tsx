import type { SharedItem } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { Badge, Row, useFormatter } from '../../../ui';
import { ItemMeta } from '../../items/ItemMeta';

/** The item's meta line and, unless it belongs to the tag's owner, who added it. */
export function SharedItemMeta({ item, tagOwnerEmail }: { item: SharedItem; tagOwnerEmail?: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOwnItem = useAccount().email === item.ownerEmail;

  return (
    <>
      <ItemMeta type={item.type} text={formatter.formatShortDate(item.createdAt)} />
      {tagOwnerEmail !== undefined && tagOwnerEmail !== item.ownerEmail && (
        <Row>
          {isOwnItem ? (
            <Badge label={t('sharing.sharedTag.addedByYou')} />
          ) : (
            <Badge tone="neutral" label={t('sharing.sharedTag.addedBy', { email: item.ownerEmail })} />
          )}
        </Row>
      )}
    </>
  );
}
