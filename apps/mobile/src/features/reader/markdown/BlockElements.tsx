import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column, createStyles, Divider, MONOSPACE_FONT_FAMILY, radii, Row, spacing } from '../../../ui';
import { ArticleText } from '../ArticleText';

const MAX_MAJOR_HEADING_DEPTH = 2;
const BULLET = '•';

export function Heading({ depth, children }: { depth: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const variant = depth <= MAX_MAJOR_HEADING_DEPTH ? 'title' : 'reader';
  return (
    <ArticleText role="heading" variant={variant} font="serifSemibold" style={styles.heading}>
      {children}
    </ArticleText>
  );
}

export function BlockQuote({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.quote}>
      {children}
    </Column>
  );
}

/** `firstNumber` is null for a bulleted list. */
export function List({ items, firstNumber }: { items: ReactNode[]; firstNumber: number | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column role="list" gap="sm">
      {items.map((item, index) => (
        <Row key={index} role="listitem" align="flex-start" gap="sm">
          <ArticleText color="accent" font="serifSemibold" align="center" selectable={false} style={styles.marker}>
            {firstNumber === null ? BULLET : t('reader.listMarker', { number: firstNumber + index })}
          </ArticleText>
          <Column flex={1}>{item}</Column>
        </Row>
      ))}
    </Column>
  );
}

export function CodeBlock({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.codeBlock}>
      <ArticleText variant="bodySmall" style={styles.code}>
        {code}
      </ArticleText>
    </ScrollView>
  );
}

export function SectionBreak(): ReactElement {
  const styles = useStyles();
  return <Divider style={styles.sectionBreak} />;
}

const useStyles = createStyles(({ colors }) => ({
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  quote: { paddingStart: spacing.lg, borderStartWidth: 3, borderColor: colors.tones.accent.color },
  marker: { minWidth: 22 },
  codeBlock: { direction: 'ltr', borderRadius: radii.thumbnail, backgroundColor: colors.fill },
  code: { padding: spacing.lg, fontFamily: MONOSPACE_FONT_FAMILY, writingDirection: 'ltr' },
  sectionBreak: { width: '30%', alignSelf: 'center', marginVertical: spacing.lg },
}));
