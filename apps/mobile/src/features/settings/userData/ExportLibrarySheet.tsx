import { EXPORT_FORMATS, type ExportFormat } from '@save-search/contract';
import Braces from 'lucide-react-native/icons/braces';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, Sheet, Text, useFormatter } from '../../../ui';
import { useLibraryExport } from './useLibraryExport';

const FORMAT_TILES = {
  json: { icon: Braces, tone: 'link' },
  csv: { icon: Table, tone: 'accent' },
  zip: { icon: FolderArchive, tone: 'photo' },
} as const;

export function ExportLibrarySheet(sheetProps: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { exportLibrary, progress } = useLibraryExport();

  function getSubtitle(format: ExportFormat): string {
    if (progress?.format !== format) {
      return t(`dataExport.formats.${format}.description`);
    }
    return progress.byteCount > 0
      ? t('dataExport.downloaded', { size: formatFileSize(progress.byteCount) })
      : t('dataExport.preparing');
  }

  return (
    <Sheet {...sheetProps} title={t('dataExport.title')}>
      <Text color="secondary">{t('dataExport.message')}</Text>
      <ListSection>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            {...FORMAT_TILES[format]}
            variant="strong"
            title={t(`dataExport.formats.${format}.title`)}
            subtitle={getSubtitle(format)}
            isLoading={progress?.format === format}
            onPress={progress ? undefined : () => exportLibrary(format)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
