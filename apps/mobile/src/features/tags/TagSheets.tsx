import type { Tag } from '@save-search/contract';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../ui';
import { ReviewSheet } from '../sharing/owner/ReviewSheet';
import { TagShareSheet } from '../sharing/owner/TagShareSheet';
import { DeleteTagSheet } from './DeleteTagSheet';
import { MergeTagSheet } from './MergeTagSheet';
import { RenameTagSheet } from './RenameTagSheet';

const ACTIONS = [
  { sheetName: 'review', icon: Sparkles, tone: 'warning' },
  { sheetName: 'share', icon: Share, tone: 'accent' },
  { sheetName: 'rename', icon: Pencil, tone: 'link' },
  { sheetName: 'merge', icon: Merge, tone: 'voice' },
  { sheetName: 'delete', icon: Trash2, isDestructive: true },
] as const;

export type TagSheetName = 'options' | (typeof ACTIONS)[number]['sheetName'];

interface TagSheetsProps {
  selectedTag: Tag;
  tags: Tag[];
  visibleSheet: TagSheetName | null;
  onChangeSheet: (sheetName: TagSheetName | null) => void;
}

/** A tag's options, and the sheet that each option opens. */
export function TagSheets({ selectedTag, tags, visibleSheet, onChangeSheet }: TagSheetsProps): ReactElement {
  const { t } = useTranslation();
  // A deleted or merged tag leaves `tags` before its sheet has closed.
  const tag = tags.find(({ id }) => id === selectedTag.id) ?? selectedTag;
  const otherTags = tags.filter(({ id }) => id !== selectedTag.id);
  const closeSheet = (): void => onChangeSheet(null);
  const availableActions = ACTIONS.filter(({ sheetName }) => sheetName !== 'review' || tag.pendingItemCount > 0);

  return (
    <>
      <ActionSheet
        title={tag.name}
        isVisible={visibleSheet === 'options'}
        onClose={closeSheet}
        actions={availableActions.map(({ sheetName, ...action }) => ({
          ...action,
          label: t(`tags.actions.${sheetName}`),
          onPress: () => onChangeSheet(sheetName),
        }))}
      />
      <ReviewSheet tag={tag} isVisible={visibleSheet === 'review'} onClose={closeSheet} />
      <TagShareSheet tag={tag} isVisible={visibleSheet === 'share'} onClose={closeSheet} />
      <RenameTagSheet tag={tag} otherTags={otherTags} isVisible={visibleSheet === 'rename'} onClose={closeSheet} />
      <MergeTagSheet tag={tag} otherTags={otherTags} isVisible={visibleSheet === 'merge'} onClose={closeSheet} />
      <DeleteTagSheet tag={tag} isVisible={visibleSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
