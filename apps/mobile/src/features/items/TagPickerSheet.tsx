import { MAX_TAG_NAME_LENGTH } from '@save-search/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { useDevice } from '../../device/DeviceProvider';
import { Button, Chip, ChipGroup, FormSheet, RemovableChip, SectionHeading } from '../../ui';
import { matchTypedTag } from './matchTypedTag';
import { parseTypedTagName } from './parseTypedTagName';
import { TagNameField } from './TagNameField';

interface TagSelection {
  selectedNames: readonly string[];
  /** Each choice is reported at once; Done only closes the sheet. */
  onAddTag: (name: string) => void;
  onRemoveTag: (name: string) => void;
}

interface TagPickerSheetProps extends TagSelection {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
}

export function TagPickerSheet({ isVisible, onClose, title, ...pickerProps }: TagPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function closeSheet(): void {
    setText('');
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={title ?? t('item.tagPicker.title')}
      hasUnsavedInput={parseTypedTagName(text) !== ''}
    >
      <TagPicker {...pickerProps} text={text} onChangeText={setText} onDone={closeSheet} />
    </FormSheet>
  );
}

interface TagPickerProps extends TagSelection {
  text: string;
  onChangeText: (text: string) => void;
  onDone: () => void;
}

function TagPicker({ selectedNames, onAddTag, onRemoveTag, text, onChangeText, onDone }: TagPickerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { typedName, isNewName, isTooLong, suggestedNames } = matchTypedTag(text, useTagCounts(), selectedNames);

  function addTag(name: string): void {
    haptics.triggerFeedback('selection');
    onChangeText('');
    onAddTag(name);
  }

  function addTypedTag(): void {
    if (typedName !== null) {
      addTag(typedName);
    }
  }

  function finishPicking(): void {
    addTypedTag();
    onDone();
  }

  return (
    <>
      <TagNameField
        label={t('item.tagPicker.field')}
        placeholder={t('item.tagPicker.field')}
        isLabelHidden
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={addTypedTag}
        submitBehavior="submit"
        error={isTooLong ? t('item.tagPicker.tooLong', { maxLength: MAX_TAG_NAME_LENGTH }) : null}
      />
      {(selectedNames.length > 0 || isNewName) && (
        <ChipGroup>
          {selectedNames.map((name) => (
            <RemovableChip key={name} label={name} onRemove={() => onRemoveTag(name)} />
          ))}
          {isNewName && (
            <Chip icon={Plus} label={t('item.tagPicker.create', { name: typedName })} onPress={addTypedTag} />
          )}
        </ChipGroup>
      )}
      {suggestedNames.length > 0 && <SuggestedTags names={suggestedNames} onSelect={addTag} />}
      <Button label={t('common.done')} isDisabled={isTooLong} onPress={finishPicking} />
    </>
  );
}

function SuggestedTags({ names, onSelect }: { names: string[]; onSelect: (name: string) => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeading title={t('item.tagPicker.suggestions')} />
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={t('item.tagPicker.add', { name })}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
