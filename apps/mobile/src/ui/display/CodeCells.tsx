import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/tokens';

interface CodeCellsProps {
  code: string;
  cellCount?: number;
  focusedIndex?: number;
  isInvalid?: boolean;
}

/** One cell per character. It is hidden from screen readers, so its parent carries the label. */
export function CodeCells({
  code,
  cellCount = code.length,
  focusedIndex,
  isInvalid = false,
}: CodeCellsProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View key={index} style={[styles.cell, index === focusedIndex && styles.focused, isInvalid && styles.invalid]}>
          <Text variant="title" font="semibold" style={styles.character}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, direction }) => ({
  // A code reads left to right in every language.
  row: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', justifyContent: 'center', gap: 6 },
  cell: {
    flex: 1,
    maxWidth: 64,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.tones.accent.color },
  invalid: { borderColor: colors.tones.danger.color },
  character: { fontSize: 28, lineHeight: 36 },
}));
