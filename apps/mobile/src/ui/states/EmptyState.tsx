import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';

interface EmptyStateProps {
  /** An `Illustration` or the `Collage`. */
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Centers itself in the space that its parent leaves. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {illustration}
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      <Column style={styles.action}>{action && <Button {...action} />}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  texts: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, maxWidth: '100%', paddingTop: spacing.xs },
});
