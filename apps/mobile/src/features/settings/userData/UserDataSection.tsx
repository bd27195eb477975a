import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '../../../ui';
import { DeletionConfirmationSheet } from './DeletionConfirmationSheet';
import { DeletionSummarySheet } from './DeletionSummarySheet';
import { ExportLibrarySheet } from './ExportLibrarySheet';
import { SignOutSheet } from './SignOutSheet';

type SheetName = 'export' | 'signOut' | 'deletionSummary' | 'deletionConfirmation';

export function UserDataSection(): ReactElement {
  const { t } = useTranslation();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  return (
    <>
      <ListSection title={t('settings.sections.data')}>
        <ListRow
          icon={Download}
          title={t('dataExport.title')}
          value={t('dataExport.summary')}
          onPress={() => setVisibleSheet('export')}
        />
        <ListRow
          icon={LogOut}
          tone="text"
          title={t('settings.signOut.label')}
          indicator={null}
          onPress={() => setVisibleSheet('signOut')}
        />
        <ListRow
          icon={Trash2}
          variant="danger"
          title={t('settings.deletion.label')}
          indicator={null}
          onPress={() => setVisibleSheet('deletionSummary')}
        />
      </ListSection>
      <ExportLibrarySheet isVisible={visibleSheet === 'export'} onClose={closeSheet} />
      <SignOutSheet isVisible={visibleSheet === 'signOut'} onClose={closeSheet} />
      <DeletionSummarySheet
        isVisible={visibleSheet === 'deletionSummary'}
        onExport={() => setVisibleSheet('export')}
        onContinue={() => setVisibleSheet('deletionConfirmation')}
        onClose={closeSheet}
      />
      <DeletionConfirmationSheet isVisible={visibleSheet === 'deletionConfirmation'} onClose={closeSheet} />
    </>
  );
}
