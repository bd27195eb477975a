import { useNavigation } from '@react-navigation/native';
import type { Item } from '@save-search/contract';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, type Action } from '../../ui';
import { useDeleteWithUndo } from '../items/useDeleteWithUndo';
import { ShareSheet } from '../publicLinks/ShareSheet';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { ExportSheet } from './export/ExportSheet';
import { useExportItem } from './export/useExportItem';

export function DetailActionBar({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { mutate: exportItem, isPending: isExporting } = useExportItem(item);
  const [visibleSheet, setVisibleSheet] = useState<'share' | 'reminder' | 'export' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function startExport(): void {
    if (item.mediaUrl === null) {
      exportItem('text');
    } else {
      setVisibleSheet('export');
    }
  }

  function deleteItem(): void {
    deleteWithUndo([item]);
    navigation.goBack();
  }

  const actions: Action[] = [
    { label: t('sharing.card.action'), icon: Share, onPress: () => setVisibleSheet('share') },
    { label: t('reminders.remind'), icon: Bell, onPress: () => setVisibleSheet('reminder') },
    { label: t('detail.export.action'), icon: Download, isLoading: isExporting, onPress: startExport },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onPress: deleteItem },
  ];

  return (
    <>
      <ActionBar actions={actions} />
      <ShareSheet item={item} isVisible={visibleSheet === 'share'} onClose={closeSheet} />
      <ReminderSheet itemId={item.id} isVisible={visibleSheet === 'reminder'} onClose={closeSheet} />
      <ExportSheet
        isVisible={visibleSheet === 'export'}
        onClose={closeSheet}
        itemType={item.type}
        onExport={exportItem}
      />
    </>
  );
}
