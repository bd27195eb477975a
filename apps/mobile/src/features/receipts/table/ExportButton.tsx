import { exportReceiptTableRoute, TABLE_MIME_TYPES, type TableFormat } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildEndpointPath } from '../../../data/api/endpointPath';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { useDevice } from '../../../device/DeviceProvider';
import { getTemporaryPath } from '../../../device/files';
import { ActionSheet, IconButton, useErrorToast, useFormatter } from '../../../ui';

/** Hands the whole table to the system's share sheet, in a file named after `title` and today's date. */
export function ExportButton({ automationId, title }: { automationId: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { share } = useDevice();
  const api = useApiClient();
  const showError = useErrorToast();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  async function exportTable(format: TableFormat): Promise<void> {
    const url = buildEndpointPath(exportReceiptTableRoute.url, { params: { id: automationId }, query: { format } });
    const path = getTemporaryPath(automationId, `${title} ${today}.${format}`);
    await api.downloadFile({ url, path });
    await share.shareFile({ path, mimeType: TABLE_MIME_TYPES[format] });
  }
  const { mutate: startExport, isPending } = useMutation({ mutationFn: exportTable, onError: showError });

  return (
    <>
      <IconButton
        icon={Download}
        label={t('receipts.export.title')}
        isLoading={isPending}
        onPress={() => setIsChoosingFormat(true)}
      />
      <ActionSheet
        isVisible={isChoosingFormat}
        onClose={() => setIsChoosingFormat(false)}
        title={t('receipts.export.title')}
        actions={[
          { label: t('receipts.export.xlsx'), icon: FileSpreadsheet, onPress: () => startExport('xlsx') },
          { label: t('receipts.export.csv'), icon: FileText, tone: 'link', onPress: () => startExport('csv') },
        ]}
      />
    </>
  );
}
