import { getTagKey, MAX_TAG_NAME_LENGTH } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { useDevice } from '../../device/DeviceProvider';
import { Button, Chip, ChipGroup, ErrorBanner, FormSheet, ListRow, ListSection } from '../../ui';
import { parseTypedTagName } from '../items/parseTypedTagName';
import { TagNameField } from '../items/TagNameField';
import { useAutomations } from './useAutomations';

const MAX_CHIP_COUNT = 5;

interface TriggerSheetProps {
  /** `restore` replaces the deleted tag of an existing automation. */
  mode: 'create' | 'restore';
  isVisible: boolean;
  onClose: () => void;
  /** The sheet closes when the promise resolves, and shows a rejection. */
  onSubmit: (tagName: string) => Promise<unknown>;
}

export function TriggerSheet({ mode, isVisible, onClose, onSubmit }: TriggerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const suggestedName = useAutomations().data?.suggestedTagName ?? '';
  const existingNames = useTagCounts().map(({ name }) => name);
  const [typedText, setTypedText] = useState<string | null>(null);
  const submission = useMutation({ mutationFn: onSubmit, onSuccess: () => haptics.triggerFeedback('success') });

  const text = typedText ?? suggestedName;
  const tagName = parseTypedTagName(text);
  const knownNames = [...new Set([suggestedName, ...existingNames])].filter(Boolean);

  function closeSheet(): void {
    setTypedText(null);
    submission.reset();
    onClose();
  }

  function submitTag(): void {
    if (tagName !== '' && !submission.isPending) {
      submission.mutate(tagName, { onSuccess: closeSheet });
    }
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t(`receipts.trigger.${mode}.title`)}
      hasUnsavedInput={tagName !== '' && !knownNames.includes(tagName)}
    >
      <TagNameField
        label={t('receipts.trigger.field')}
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={submitTag}
        maxLength={MAX_TAG_NAME_LENGTH}
        hint={
          getTagKey(tagName) === getTagKey(suggestedName)
            ? t('receipts.trigger.automaticHint')
            : t('receipts.trigger.manualHint')
        }
        error={tagName === '' ? t('receipts.trigger.missing') : null}
      />
      {existingNames.length > 0 && <TagChips names={knownNames} selectedName={tagName} onSelect={setTypedText} />}
      <ListSection>
        <ListRow
          icon={Table}
          title={t(`receipts.trigger.${mode}.result`)}
          subtitle={t(`receipts.trigger.${mode}.detail`)}
        />
      </ListSection>
      <ErrorBanner error={submission.error} />
      <Button label={t('receipts.trigger.submit')} isLoading={submission.isPending} onPress={submitTag} />
    </FormSheet>
  );
}

interface TagChipsProps {
  names: string[];
  selectedName: string;
  onSelect: (name: string) => void;
}

function TagChips({ names, selectedName, onSelect }: TagChipsProps): ReactElement {
  return (
    <ChipGroup>
      {names.slice(0, MAX_CHIP_COUNT).map((name) => (
        <Chip
          key={name}
          label={name}
          isActive={getTagKey(name) === getTagKey(selectedName)}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipGroup>
  );
}
