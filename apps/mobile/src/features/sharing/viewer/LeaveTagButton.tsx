import { useNavigation } from '@react-navigation/native';
import { leaveSharedTagEndpoint, listSharedTagsEndpoint, type SharedTag } from '@save-search/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../data/hooks/useEndpoint';
import { IconButton, RequestSheet } from '../../../ui';

export function LeaveTagButton({ tag }: { tag: SharedTag }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveTag = useEndpointMutation(leaveSharedTagEndpoint, { invalidates: [listSharedTagsEndpoint] });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon={LogOut} label={t('sharing.sharedTag.leave')} onPress={() => setIsConfirming(true)} />
      <RequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('sharing.sharedTag.leaveTitle', { name: tag.name })}
        message={t('sharing.sharedTag.leaveMessage', { email: tag.ownerEmail })}
        confirmLabel={t('sharing.sharedTag.leave')}
        onConfirm={() => leaveTag.mutateAsync({ params: { id: tag.id } }).then(() => navigation.goBack())}
      />
    </>
  );
}
