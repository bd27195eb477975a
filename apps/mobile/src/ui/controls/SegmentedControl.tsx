import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { sizes, spacing } from '../theme/tokens';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useDevice();

  function selectValue(selectedValue: Value): void {
    haptics.triggerFeedback('selection');
    onChange(selectedValue);
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                font={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ name, colors }) => ({
  track: { flexDirection: 'row', borderRadius: 14, backgroundColor: name === 'dark' ? colors.surface : colors.fill },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 11 },
  selectedSegment: { backgroundColor: name === 'dark' ? colors.border : colors.surface },
}));
