import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { IconTile } from '../display/IconTile';
import { Spinner } from '../display/Spinner';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { sizes, spacing } from '../theme/tokens';
import { useHasLargeText } from './useFontScale';

export interface ListRowProps {
  title: string;
  /** 1 shortens a title that has no word breaks, such as an email address. */
  maxTitleLineCount?: number;
  subtitle?: string;
  variant?: 'regular' | 'strong' | 'danger';
  /** Shown in a tile of `tone`. */
  icon?: LucideIcon;
  tone?: ToneName;
  /** Replaces the icon tile, such as an `Avatar`. */
  leading?: ReactNode;
  badge?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  indicator?: ReactNode;
  /** A `Switch` or an `IconButton`. It is a sibling of the pressable area, so screen readers reach both. */
  control?: ReactNode;
  onPress?: () => void;
  isLoading?: boolean;
  role?: Role;
  isChecked?: boolean;
}

export function ListRow({
  control,
  indicator,
  onPress,
  isLoading = false,
  role,
  isChecked,
  ...contentProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && indicator === undefined && !control;
  const bodyStyle = [styles.body, Boolean(control) && styles.bodyBeforeControl];
  const content = (
    <>
      <RowContent {...contentProps} />
      {isLoading ? <Spinner size={18} /> : indicator}
      {hasChevron && !isLoading && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="secondary" />
        </View>
      )}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Pressable
          feedback="highlight"
          role={role}
          aria-checked={isChecked}
          aria-busy={isLoading}
          disabled={isLoading}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </Row>
  );
}

function RowContent({
  title,
  maxTitleLineCount = 3,
  subtitle,
  variant = 'regular',
  icon,
  tone,
  leading,
  badge,
  value,
}: ListRowProps): ReactElement {
  const isDanger = variant === 'danger';
  const hasLargeText = useHasLargeText();
  const details = (
    <>
      {badge}
      {value ? (
        <Text variant="bodySmall" color="secondary" numberOfLines={2} style={!hasLargeText && styles.inlineValue}>
          {value}
        </Text>
      ) : null}
    </>
  );

  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDanger ? 'danger' : tone} size={subtitle ? 'medium' : 'small'} />}
      <View style={styles.titles}>
        <Text
          variant="cardTitle"
          font={variant === 'strong' ? 'semibold' : 'regular'}
          color={isDanger ? 'danger' : 'primary'}
          numberOfLines={hasLargeText ? 2 * maxTitleLineCount : maxTitleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && (
          <Row wrap gap="sm">
            {details}
          </Row>
        )}
      </View>
      {!hasLargeText && details}
    </>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: ROW_PADDING,
    paddingEnd: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  bodyBeforeControl: { paddingEnd: spacing.xs },
  titles: { flex: 1 },
  inlineValue: { maxWidth: '45%' },
  chevron: { marginStart: -spacing.sm },
  control: { paddingEnd: spacing.md },
});
