import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, radii } from '../../ui';

/** Replaces a card's source badge during multi-select, at the same size. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected ? styles.selected : styles.unselected]}>
      {isSelected && <Icon icon={Check} size={14} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selected: { backgroundColor: colors.tones.accent.color },
  unselected: { borderWidth: 1.5, borderColor: colors.inactive },
}));
