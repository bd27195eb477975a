import BellOff from 'lucide-react-native/icons/bell-off';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import ImageOff from 'lucide-react-native/icons/image-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from './EmptyState';
import { useErrorToast } from './useErrorMessage';

const ICONS = { notifications: BellOff, photos: ImageOff, files: FolderLock };

/** Fits a screen or a sheet. */
export function PermissionDeniedState({ permission }: { permission: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const showError = useErrorToast();

  return (
    <EmptyState
      illustration={<Illustration icon={ICONS[permission]} tone="warning" />}
      title={t(`common.permissions.${permission}.title`)}
      message={t(`common.permissions.${permission}.message`)}
      action={{ label: t('common.openSettings'), icon: Settings, onPress: () => permissions.openSettings().catch(showError) }}
    />
  );
}
