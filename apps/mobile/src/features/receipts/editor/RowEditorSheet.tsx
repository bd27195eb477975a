import { useNavigation } from '@react-navigation/native';
import type { ReceiptRow } from '@save-search/contract';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { Banner, Button, Column, ErrorBanner, FormSheet } from '../../../ui';
import { PausedBanner } from '../PausedBanner';
import { CellFields } from './CellFields';
import { useRowForm, type RowForm } from './useRowForm';

function isComplete({ date, amount }: ReceiptRow): boolean {
  return date !== null && amount !== null;
}

/** The form's state lives outside the sheet, whose content unmounts while the full-screen receipt covers it. */
export function RowEditorSheet({ row, onClose }: { row: ReceiptRow | null; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useRowForm(row, onClose);
  return (
    <FormSheet
      isVisible={row !== null}
      onClose={form.closeForm}
      title={t('receipts.editor.title')}
      hasUnsavedInput={form.hasChanges}
    >
      {row && <RowEditor row={row} form={form} />}
    </FormSheet>
  );
}

function RowEditor({ row, form }: { row: ReceiptRow; form: RowForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useAccount().plan === 'premium';
  const flagReason = isComplete(row) ? t('receipts.editor.unsure') : t('receipts.editor.incomplete');

  return (
    <>
      {!isEditable && <PausedBanner />}
      {isEditable && row.isFlagged && <Banner icon={TriangleAlert} message={flagReason} />}
      <CellFields row={row} form={form} isEditable={isEditable} />
      <ErrorBanner error={form.error} />
      <Column gap="xs">
        <SubmitButton form={form} canConfirm={isEditable && row.isFlagged && isComplete(row)} />
        <Button
          variant="plain"
          size="medium"
          label={t('receipts.editor.openItem')}
          onPress={() => navigation.navigate('ItemDetail', { itemId: row.itemId })}
        />
      </Column>
    </>
  );
}

function SubmitButton({ form, canConfirm }: { form: RowForm; canConfirm: boolean }): ReactElement {
  const { t } = useTranslation();
  if (form.hasChanges) {
    return <Button label={t('common.save')} isLoading={form.isSaving} onPress={form.saveRow} />;
  }
  if (canConfirm) {
    return (
      <Button icon={Check} label={t('receipts.editor.confirm')} isLoading={form.isSaving} onPress={form.saveRow} />
    );
  }
  return <Button variant="secondary" label={t('common.done')} onPress={form.closeForm} />;
}
