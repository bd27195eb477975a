import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';
import { IconTile } from './IconTile';

interface HeroProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message?: string;
}

/** The centered icon, title and explanation at the top of a screen that has one task. */
export function Hero({ icon, tone, title, message }: HeroProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <Column align="center" gap={isShortWindow ? 'sm' : 'md'} style={!isShortWindow && styles.padded}>
      <IconTile icon={icon} tone={tone} size={isShortWindow ? 'large' : 'hero'} />
      <Text role="heading" variant={isShortWindow ? 'title' : 'screenTitle'} align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ padded: { paddingBottom: spacing.md }, text: { width: '100%', maxWidth: 330 } });
