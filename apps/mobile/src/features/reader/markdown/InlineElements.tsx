import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { usePreference } from '../../../data/hooks/usePreference';
import { createStyles, MONOSPACE_FONT_FAMILY } from '../../../ui';
import { useOpenWebPage } from '../../detail/link/useOpenWebPage';

export type InlineFormat = 'strong' | 'emphasis' | 'strikethrough' | 'code';

/** Monospace letters look larger than serif ones of the same size. */
const CODE_FONT_SCALE = 0.82;

export function InlineText({ format, children }: { format: InlineFormat; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [fontSize] = usePreference('readerFontSize');
  return (
    <Text style={[styles[format], format === 'code' && { fontSize: fontSize * CODE_FONT_SCALE }]}>{children}</Text>
  );
}

export function InlineLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const openWebPage = useOpenWebPage();
  return (
    <Text role="link" onPress={() => openWebPage(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  strong: fonts.serifSemibold,
  emphasis: fonts.serifItalic,
  strikethrough: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE_FONT_FAMILY, backgroundColor: colors.fill },
  link: { color: colors.tones.accent.color, textDecorationLine: 'underline' },
}));
