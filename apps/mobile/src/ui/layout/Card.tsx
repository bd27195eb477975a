import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { createStyles } from '../theme/createStyles';
import { radii, spacing, type SpacingName } from '../theme/tokens';

interface CardProps extends ViewProps {
  padding?: SpacingName | 'none';
  gap?: SpacingName;
  /** Draws the accent outline. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({
  padding = 'lg',
  gap,
  isSelected = false,
  onPress,
  onLongPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    { padding: padding === 'none' ? 0 : spacing[padding], gap: gap && spacing[gap] },
    isSelected && styles.selected,
    style,
  ];

  if (onPress) {
    return (
      <Pressable
        feedback="highlight"
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={cardStyle}
        {...props}
      />
    );
  }
  return <View style={cardStyle} {...props} />;
}

export const ROW_CARD_PADDING = 10;

/** A card of a list, with a thumbnail beside its text. */
export function RowCard({ style, ...props }: Omit<CardProps, 'padding' | 'gap'>): ReactElement {
  const styles = useStyles();
  return <Card gap="md" style={[styles.row, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: ROW_CARD_PADDING },
  selected: { borderColor: colors.tones.accent.color, boxShadow: `0 0 0 1px ${colors.tones.accent.color}` },
}));
