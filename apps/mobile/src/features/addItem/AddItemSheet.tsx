import { FREE_ITEM_LIMIT } from '@save-search/contract';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useDevice } from '../../device/DeviceProvider';
import { FormSheet, PermissionDeniedState, PremiumState, Sheet, useToast } from '../../ui';
import { AddItemForm } from './AddItemForm';
import { useAddItems, type AddResult } from './useAddItems';

interface AddItemSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onItemsSaved: () => void;
}

export function AddItemSheet({ isVisible, onClose, onItemsSaved }: AddItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { plan, itemCount } = useAccount();
  const showToast = useToast();
  const addItems = useAddItems();
  const [text, setText] = useState('');

  const hasText = text.trim() !== '';
  const isLibraryFull = plan === 'free' && itemCount >= FREE_ITEM_LIMIT;
  const deniedSource = addItems.data?.deniedSource;

  function closeSheet(): void {
    setText('');
    addItems.reset();
    onClose();
  }

  function reportResult({ savedCount, fileErrors = [] }: AddResult): void {
    if (savedCount === 0) {
      return;
    }
    haptics.triggerFeedback('success');
    showToast({ message: t('addItem.saved', { count: savedCount }) });
    onItemsSaved();
    if (fileErrors.length === 0) {
      closeSheet();
    } else {
      setText('');
    }
  }

  return (
    <>
      <FormSheet isVisible={isVisible} onClose={closeSheet} title={t('addItem.title')} hasUnsavedInput={hasText}>
        {isLibraryFull && !hasText ? (
          <LibraryFullState />
        ) : (
          <AddItemForm text={text} onChangeText={setText} addItems={addItems} onResult={reportResult} />
        )}
      </FormSheet>
      <Sheet
        isVisible={deniedSource !== undefined}
        onClose={addItems.reset}
        title={deniedSource ? t(`addItem.fileSources.${deniedSource}`) : ''}
      >
        {deniedSource && <PermissionDeniedState permission={deniedSource} />}
      </Sheet>
    </>
  );
}

function LibraryFullState(): ReactElement {
  const { t } = useTranslation();
  return (
    <PremiumState
      icon={LibraryBig}
      title={t('addItem.libraryFull')}
      message={t('common.errors.item_limit_reached', { itemLimit: FREE_ITEM_LIMIT })}
    />
  );
}
