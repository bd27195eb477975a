import type { ItemType } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../ui';
import { ITEM_TYPE_ICONS } from '../../items/itemIcons';
import type { ItemExportFormat } from './useExportItem';

interface ExportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  itemType: ItemType;
  onExport: (format: ItemExportFormat) => void;
}

export function ExportSheet({ itemType, onExport, ...sheetProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ActionSheet
      {...sheetProps}
      title={t('detail.export.title')}
      actions={[
        {
          label: t('detail.export.originalFile'),
          icon: ITEM_TYPE_ICONS[itemType],
          tone: itemType,
          onPress: () => onExport('original'),
        },
        {
          label: t('detail.export.textFile'),
          icon: ITEM_TYPE_ICONS.text,
          tone: 'text',
          onPress: () => onExport('text'),
        },
      ]}
    />
  );
}
