import type { ItemTag } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Row, spacing, useFontScale } from '../../ui';

const MEAN_CHARACTER_WIDTH = 6.4;
/** A badge's padding and the gap after it. */
const BADGE_SPACING = 2 * spacing.sm + spacing.xs;
const COUNTER_LENGTH = '+2'.length;

/** Widths are estimated from label lengths, because measuring would render each recycled card twice. */
function countFittingTags(tags: readonly ItemTag[], width: number, fontScale: number): number {
  for (let tagCount = tags.length; tagCount > 1; tagCount--) {
    const nameLengths = tags.slice(0, tagCount).map(({ name }) => name.length);
    const labelLengths = tagCount < tags.length ? [...nameLengths, COUNTER_LENGTH] : nameLengths;
    const badgeWidths = labelLengths.map((length) => length * MEAN_CHARACTER_WIDTH * fontScale + BADGE_SPACING);
    if (badgeWidths.reduce((sum, badgeWidth) => sum + badgeWidth) <= width) {
      return tagCount;
    }
  }
  return 1;
}

/** One line of tags. Those that do not fit in `width` become "+2". */
export function TagBadges({ tags, width }: { tags: readonly ItemTag[]; width: number }): ReactElement | null {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  if (tags.length === 0) {
    return null;
  }

  const visibleTags = tags.slice(0, countFittingTags(tags, width, fontScale));
  const hiddenTagCount = tags.length - visibleTags.length;
  return (
    <Row gap="xs">
      {visibleTags.map(({ name }, index) => (
        <Badge key={index} tone="neutral" label={name} />
      ))}
      {hiddenTagCount > 0 && (
        <Badge tone="neutral" label={t('item.hiddenTagCount', { tagCount: hiddenTagCount })} style={styles.counter} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ counter: { flexShrink: 0 } });
