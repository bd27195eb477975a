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
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ListSection title={t('settings.sections.data')}>
        <ListRow
          icon={Download}
          title={t('dataExport.title')}
          value={t('dataExport.summary')}
          onPress={() => setOpenSheet('export')}
        />
        <ListRow
          icon={LogOut}
          tone="text"
          title={t('settings.signOut.label')}
          indicator={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash2}
          variant="danger"
          title={t('settings.deletion.label')}
          indicator={null}
          onPress={() => setOpenSheet('deletionSummary')}
        />
      </ListSection>
      <ExportLibrarySheet isVisible={openSheet === 'export'} onClose={closeSheet} />
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeletionSummarySheet
        isVisible={openSheet === 'deletionSummary'}
        onExport={() => setOpenSheet('export')}
        onContinue={() => setOpenSheet('deletionConfirmation')}
        onClose={closeSheet}
      />
      <DeletionConfirmationSheet isVisible={openSheet === 'deletionConfirmation'} onClose={closeSheet} />
    </>
  );
}
