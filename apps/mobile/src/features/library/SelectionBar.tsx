import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countTags } from '../../data/cache/tagCounts';
import { useItemActions } from '../../data/hooks/useItemActions';
import { ActionBar, useErrorToast } from '../../ui';
import { TagPickerSheet } from '../items/TagPickerSheet';
import { useDeleteWithUndo } from '../items/useDeleteWithUndo';
import type { ItemSelection } from './useItemSelection';

export function SelectionBar({
  selection: { selectedItems, clearSelection },
}: {
  selection: ItemSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { editItems } = useItemActions();
  const deleteWithUndo = useDeleteWithUndo();
  const showError = useErrorToast();
  const [isTagging, setIsTagging] = useState(false);
  const commonTags = countTags(selectedItems).filter((tag) => tag.itemCount === selectedItems.length);

  function deleteSelectedItems(): void {
    deleteWithUndo(selectedItems);
    clearSelection();
  }

  return (
    <>
      <ActionBar
        actions={[
          { label: t('library.selection.editTags'), icon: Tag, onPress: () => setIsTagging(true) },
          { label: t('common.delete'), icon: Trash2, isDestructive: true, onPress: deleteSelectedItems },
        ]}
      />
      <TagPickerSheet
        isVisible={isTagging}
        onClose={() => setIsTagging(false)}
        title={t('library.selection.tagTitle', { count: selectedItems.length })}
        selectedNames={commonTags.map((tag) => tag.name)}
        onAddTag={(name) => editItems(selectedItems, { addedTags: [name] }).catch(showError)}
        onRemoveTag={(name) => editItems(selectedItems, { removedTags: [name] }).catch(showError)}
      />
    </>
  );
}
