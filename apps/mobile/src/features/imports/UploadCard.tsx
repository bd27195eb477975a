import { MAX_IMPORT_MEGABYTES } from '@save-search/contract';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../data/api/errors';
import { Button, Card, Row, Text, useErrorMessage, useFormatter } from '../../ui';
import { FAILED_ICON, SOURCE_ICONS } from './importIcons';
import { StatusHeader } from './StatusHeader';
import type { ImportUpload } from './useImportUpload';

/** Renders nothing unless the upload is in progress or has failed. */
export function UploadCard({ mutation, fraction }: ImportUpload): ReactElement | null {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const getErrorMessage = useErrorMessage();

  if (mutation.isIdle || mutation.isSuccess) {
    return null;
  }
  const { source, file } = mutation.variables;

  if (mutation.isError) {
    return (
      <Card gap="md">
        <StatusHeader {...FAILED_ICON} title={t('imports.progress.uploadFailed')} subtitle={file.fileName} />
        <Text variant="bodySmall">
          {hasErrorCode(mutation.error, 'file_too_large')
            ? t('imports.fileTooLarge', { megabytes: MAX_IMPORT_MEGABYTES })
            : getErrorMessage(mutation.error)}
        </Text>
        <Row wrap gap="sm">
          <Button
            size="medium"
            icon={RefreshCw}
            label={t('common.retry')}
            onPress={() => mutation.mutate({ source, file })}
            style={styles.button}
          />
          <Button
            size="medium"
            variant="secondary"
            label={t('common.dismiss')}
            onPress={mutation.reset}
            style={styles.button}
          />
        </Row>
      </Card>
    );
  }

  const sizes = { sent: formatFileSize(file.sizeBytes * fraction), total: formatFileSize(file.sizeBytes) };
  return (
    <Card gap="sm">
      <StatusHeader
        {...SOURCE_ICONS[source]}
        title={t('imports.progress.uploading')}
        subtitle={file.fileName}
        fraction={fraction}
      />
      <Text variant="caption" color="secondary">
        {t('imports.progress.uploadedSize', sizes)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
