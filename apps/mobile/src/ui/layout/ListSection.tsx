import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote } from '../display/Footnote';
import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { SectionHeading } from './SectionHeading';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Groups its direct children in one card, with a divider between them. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title ? <SectionHeading title={title} /> : null}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
      {footnote ? <Footnote text={footnote} style={styles.footnote} /> : null}
    </View>
  );
}

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a grouped card. A virtualized list wraps each row in it instead of using `ListSection`. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastCell: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  footnote: { paddingTop: spacing.sm },
}));
