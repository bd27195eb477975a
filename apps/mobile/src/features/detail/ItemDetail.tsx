import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { LibraryItemWithText } from '../../data/libraryItem';
import { Button, Column, Header, Screen } from '../../ui';
import { DetailActionBar } from './DetailActionBar';
import { NoteField } from './editing/NoteField';
import { TagEditor } from './editing/TagEditor';
import { TextItemField } from './editing/TextItemField';
import { TitleField } from './editing/TitleField';
import { ExtractedTexts } from './ExtractedTexts';
import { FullScreenButton } from './FullScreenButton';
import { ItemButtons, ItemPreview } from './ItemContent';
import { SaveInfo } from './SaveInfo';
import { StatusBanners } from './StatusBanners';

interface ItemDetailProps {
  item: LibraryItemWithText;
  /** The words of the search that led here. */
  matchedWords?: string[];
}

export function ItemDetail({ item, matchedWords }: ItemDetailProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const fieldProps = { item, onEditingChange: setIsEditing };

  const headerAction = isEditing ? (
    <Button size="medium" label={t('common.done')} onPress={() => Keyboard.dismiss()} />
  ) : (
    <FullScreenButton item={item} matchedWords={matchedWords} />
  );
  // Above the keyboard, the bar would cover the focused field.
  const hasActionBar = !isEditing && item.deletedAt === null;

  return (
    <Screen
      header={<Header leading="back" actions={headerAction} />}
      floatingBar={hasActionBar && <DetailActionBar item={item} />}
    >
      <StatusBanners item={item} />
      {item.type === 'text' ? (
        <TextItemField {...fieldProps} />
      ) : (
        <ItemPreview item={item} matchedWords={matchedWords} />
      )}
      <Column gap="xs">
        <TitleField {...fieldProps} />
        <SaveInfo item={item} />
        <TagEditor item={item} />
      </Column>
      <ItemButtons item={item} />
      {item.type !== 'text' && <NoteField {...fieldProps} />}
      <ExtractedTexts item={item} matchedWords={matchedWords} />
    </Screen>
  );
}
