import type { ItemSummary } from '@save-search/contract';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemActions } from '../../../data/hooks/useItemActions';
import { Badge, Chip, ChipGroup, Row, spacing, useErrorToast } from '../../../ui';
import { TagPickerSheet } from '../../items/TagPickerSheet';

export function TagEditor({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { editItems } = useItemActions();
  const showError = useErrorToast();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  if (item.deletedAt !== null) {
    return (
      <Row wrap gap="xs" style={styles.badges}>
        {item.tags.map(({ name }) => (
          <Badge key={name} tone="neutral" label={name} />
        ))}
      </Row>
    );
  }
  return (
    <ChipGroup style={styles.chips}>
      {item.tags.map(({ name, source }) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={t(`detail.tags.${source}Tag`, { name })}
          icon={source === 'ai' ? Sparkles : undefined}
          onPress={openPicker}
        />
      ))}
      <Chip
        isActive
        icon={Plus}
        label={t('detail.tags.add')}
        accessibilityLabel={t('detail.tags.addLabel')}
        onPress={openPicker}
      />
      <TagPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedNames={item.tags.map(({ name }) => name)}
        onAddTag={(name) => editItems([item], { addedTags: [name] }).catch(showError)}
        onRemoveTag={(name) => editItems([item], { removedTags: [name] }).catch(showError)}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
  // A chip's target extends below its pill.
  chips: { marginTop: 2, marginBottom: -spacing.xs },
});
