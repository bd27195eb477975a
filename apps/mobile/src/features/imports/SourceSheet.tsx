import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, type ImportSource } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { useDevice } from '../../device/DeviceProvider';
import { Banner, Button, ErrorBanner, PermissionDeniedState, Sheet } from '../../ui';
import { SourceInstructions } from './SourceInstructions';
import type { ImportRequest } from './useImportUpload';

interface FileChooserProps {
  source: ImportSource;
  /** One file is uploaded at a time. */
  isUploading: boolean;
  onChoose: (request: ImportRequest) => void;
}

interface SourceSheetProps extends Omit<FileChooserProps, 'source'> {
  /** Null hides the sheet. */
  source: ImportSource | null;
  onClose: () => void;
}

export function SourceSheet({ source, onClose, ...chooserProps }: SourceSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet isVisible={source !== null} onClose={onClose} title={source ? t(`imports.sources.${source}.title`) : ''}>
      {source && <FileChooser source={source} {...chooserProps} />}
    </Sheet>
  );
}

function FileChooser({ source, isUploading, onChoose }: FileChooserProps): ReactElement {
  const { t } = useTranslation();
  const { filePickers, permissions } = useDevice();
  const isOffline = useIsOffline();

  async function chooseFile(): Promise<'denied' | 'cancelled' | 'too_large' | 'chosen'> {
    if ((await permissions.requestPermission('files')) === 'denied') {
      return 'denied';
    }
    const file = await filePickers.pickDocument();
    if (!file) {
      return 'cancelled';
    }
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      return 'too_large';
    }
    onChoose({ source, file });
    return 'chosen';
  }
  const choice = useMutation({ mutationFn: chooseFile });

  if (choice.data === 'denied') {
    return (
      <>
        <PermissionDeniedState permission="files" />
        <Button variant="plain" label={t('common.retry')} onPress={choice.mutate} />
      </>
    );
  }
  return (
    <>
      <SourceInstructions source={source} />
      {isOffline && <Banner icon={CloudOff} message={t('imports.offline')} />}
      {choice.data === 'too_large' && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t('imports.fileTooLarge', { megabytes: MAX_IMPORT_MEGABYTES })}
        />
      )}
      <ErrorBanner error={choice.error} />
      <Button
        icon={FileUp}
        label={isUploading ? t('imports.progress.uploading') : t('imports.chooseFile')}
        onPress={choice.mutate}
        isLoading={choice.isPending || isUploading}
        isDisabled={isOffline}
      />
    </>
  );
}
