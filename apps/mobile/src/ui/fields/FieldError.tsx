import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row gap="sm" style={styles.row}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text role="alert" variant="caption" font="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs }, message: { flexShrink: 1 } });
