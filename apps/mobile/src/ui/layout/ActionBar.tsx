import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../display/Spinner';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { MAX_LABEL_FONT_SCALE } from './useFontScale';

export interface Action {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** A pill of labelled icons, for the `floatingBar` of a `Screen`. */
export function ActionBar({ actions }: { actions: readonly Action[] }): ReactElement {
  const styles = useStyles();

  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ label, icon, onPress, isDestructive, isLoading }) => {
        const color = isDestructive ? 'danger' : 'primary';
        return (
          <Pressable
            key={label}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={() => onPress()}
            style={styles.action}
          >
            {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
            <Text
              variant="tag"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  action: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
