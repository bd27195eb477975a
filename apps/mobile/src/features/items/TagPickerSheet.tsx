import { getTagKey, MAX_TAG_NAME_LENGTH } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { useDevice } from '../../device/DeviceProvider';
import { Button, Chip, ChipGroup, FormSheet, RemovableChip, SectionHeading, TextField } from '../../ui';
import { filterTags } from './filterTags';
import { parseTypedTagName } from './parseTypedTagName';

interface TagPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  selectedNames: readonly string[];
  /** Each choice is reported at once; Done only closes the sheet. */
  onAddTag: (name: string) => void;
  onRemoveTag: (name: string) => void;
}

const MAX_SUGGESTION_COUNT = 15;

export function TagPickerSheet({
  isVisible,
  onClose,
  title,
  selectedNames,
  onAddTag,
  onRemoveTag,
}: TagPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const tags = useTagCounts();
  const existingNames = tags.map(({ name }) => name);
  const [text, setText] = useState('');

  const typedName = parseTypedTagName(text);
  const typedKey = getTagKey(typedName);
  const isTooLong = typedName.length > MAX_TAG_NAME_LENGTH;
  const existingName = [...selectedNames, ...existingNames].find((name) => getTagKey(name) === typedKey);
  const canCreate = typedName !== '' && !isTooLong && existingName === undefined;
  const selectedKeys = new Set(selectedNames.map(getTagKey));
  const suggestedNames = filterTags(tags, text)
    .map(({ name }) => name)
    .filter((name) => !selectedKeys.has(getTagKey(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTag(name: string): void {
    haptics.triggerFeedback('selection');
    setText('');
    onAddTag(name);
  }

  function addTypedTag(): void {
    if (typedName !== '' && !isTooLong) {
      addTag(existingName ?? typedName);
    }
  }

  function closeSheet(): void {
    setText('');
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={title ?? t('item.tagPicker.title')}
      hasUnsavedInput={typedName !== ''}
    >
      <TextField
        label={t('item.tagPicker.field')}
        placeholder={t('item.tagPicker.field')}
        isLabelHidden
        icon={Hash}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
        submitBehavior="submit"
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        error={isTooLong ? t('item.tagPicker.tooLong', { maxLength: MAX_TAG_NAME_LENGTH }) : null}
      />
      {(selectedNames.length > 0 || canCreate) && (
        <ChipGroup>
          {selectedNames.map((name) => (
            <RemovableChip key={name} label={name} onRemove={() => onRemoveTag(name)} />
          ))}
          {canCreate && (
            <Chip icon={Plus} label={t('item.tagPicker.create', { name: typedName })} onPress={addTypedTag} />
          )}
        </ChipGroup>
      )}
      {suggestedNames.length > 0 && (
        <View>
          <SectionHeading title={t('item.tagPicker.suggestions')} />
          <ChipGroup>
            {suggestedNames.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={t('item.tagPicker.add', { name })}
                onPress={() => addTag(name)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <Button
        label={t('common.done')}
        isDisabled={isTooLong}
        onPress={() => {
          addTypedTag();
          closeSheet();
        }}
      />
    </FormSheet>
  );
}
