import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../../data/hooks/useSession';
import { useUnsyncedChangeCount } from '../../../data/hooks/useSync';
import { Banner, ConfirmationSheet } from '../../../ui';

export function SignOutSheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsyncedChangeCount = useUnsyncedChangeCount();
  const hasUnsyncedChanges = unsyncedChangeCount > 0;

  return (
    <ConfirmationSheet
      {...sheetProps}
      variant={hasUnsyncedChanges ? 'danger' : 'primary'}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={hasUnsyncedChanges ? t('settings.signOut.confirmUnsynced') : t('settings.signOut.label')}
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate()}
    >
      {hasUnsyncedChanges && (
        <Banner icon={CloudUpload} message={t('settings.signOut.unsynced', { count: unsyncedChangeCount })} />
      )}
    </ConfirmationSheet>
  );
}
