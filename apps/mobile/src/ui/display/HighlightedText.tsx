import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** UTF-16 offsets into `text`, in any order; `end` is exclusive. */
  ranges: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const segments: ReactNode[] = [];
  let offset = 0;

  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset);
    if (range.end > start) {
      segments.push(
        text.slice(offset, start),
        <NativeText key={start} style={styles.highlight}>
          {text.slice(start, range.end)}
        </NativeText>,
      );
      offset = range.end;
    }
  }

  return (
    <Text {...textProps}>
      {segments}
      {text.slice(offset)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlight: { color: colors.text, backgroundColor: colors.highlight, borderRadius: 4 },
}));
