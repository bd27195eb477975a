import type { SharedItem } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { Badge, Row, useFormatter } from '../../../ui';
import { ItemMeta } from '../../items/ItemMeta';
import { describeItem } from '../../items/itemTexts';

/** The item's meta line and, unless it belongs to the tag's owner, who added it. */
export function SharedItemMeta({ item, tagOwnerEmail }: { item: SharedItem; tagOwnerEmail?: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOwnItem = useAccount().email === item.ownerEmail;

  return (
    <>
      <ItemMeta type={item.type} text={describeItem(item, formatter.formatShortDate(item.createdAt), t, formatter)} />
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
