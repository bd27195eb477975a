import BellOff from 'lucide-react-native/icons/bell-off';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import ImageOff from 'lucide-react-native/icons/image-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceProvider';
import type { PermissionName } from '../../device/permissions';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from './EmptyState';
import { useErrorToast } from './useErrorMessage';

const ICONS = { notifications: BellOff, photos: ImageOff, camera: CameraOff, files: FolderLock };

/** Fits a screen or a sheet. */
export function PermissionDeniedState({ permission }: { permission: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const showError = useErrorToast();

  return (
    <EmptyState
      illustration={<Illustration icon={ICONS[permission]} tone="warning" />}
      title={t(`common.permissions.${permission}.title`)}
      message={t(`common.permissions.${permission}.message`)}
      action={{
        label: t('common.openSettings'),
        icon: Settings,
        onPress: () => permissions.openSettings().catch(showError),
      }}
    />
  );
}
