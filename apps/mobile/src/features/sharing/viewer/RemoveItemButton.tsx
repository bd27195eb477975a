import { useNavigation } from '@react-navigation/native';
import { removeTeamItemEndpoint, type SharedItem, type SharedTag } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { Button, RequestSheet } from '../../../ui';
import { useSharingMutation } from '../useSharingMutation';

/** Shown for an item that a member added, to that member and to the tag's owner. */
export function RemoveItemButton({ tag, item }: { tag: SharedTag; item: SharedItem }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const removeItem = useSharingMutation(removeTeamItemEndpoint);
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { id: tag.id, itemId: item.id };
  const isAddedByMember = item.ownerEmail !== tag.ownerEmail;
  const canRemove = email === item.ownerEmail || email === tag.ownerEmail;

  if (!isAddedByMember || !canRemove) {
    return null;
  }
  return (
    <>
      <Button variant="danger" label={t('sharing.sharedTag.remove')} onPress={() => setIsConfirming(true)} />
      <RequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('sharing.sharedTag.removeTitle', { name: tag.name })}
        message={t('sharing.sharedTag.removeMessage')}
        confirmLabel={t('sharing.sharedTag.remove')}
        successMessage={t('sharing.sharedTag.removed', { name: tag.name })}
        onConfirm={() => removeItem.mutateAsync({ params }).then(() => navigation.goBack())}
      />
    </>
  );
}
