import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePreference } from '../../../data/hooks/usePreference';
import { createStyles, radii, Row, spacing, useFontScale } from '../../../ui';
import { ArticleText } from '../ArticleText';

type Cell = ReactNode[];

/** In multiples of the reader's font size. */
const MIN_COLUMN_WIDTH_EM = 5.8;

/** Its columns share the available width, and scroll sideways where they would become too narrow. */
export function ArticleTable({ header, rows }: { header: Cell[]; rows: Cell[][] }): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [fontSize] = usePreference('readerFontSize');
  const [availableWidth, setAvailableWidth] = useState(0);
  const width = Math.max(availableWidth, header.length * MIN_COLUMN_WIDTH_EM * fontSize * fontScale);
  // Markdown requires a header row, so a table without one is archived with empty header cells.
  const hasHeader = header.some((cell) => cell.length > 0);

  return (
    <View style={styles.frame}>
      <ScrollView horizontal onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
        <View role="table" style={[styles.table, { width }]}>
          {hasHeader && <TableRow cells={header} isHeader />}
          {rows.map((cells, index) => (
            <TableRow key={index} cells={cells} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function TableRow({ cells, isHeader = false }: { cells: Cell[]; isHeader?: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <Row role="row" align="flex-start" style={isHeader ? styles.headerRow : styles.row}>
      {cells.map((cell, index) => (
        <View key={index} role={isHeader ? 'columnheader' : 'cell'} style={styles.cell}>
          <ArticleText variant="bodySmall" font={isHeader ? 'semibold' : 'regular'}>
            {cell}
          </ArticleText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.thumbnail, borderWidth: 1, borderColor: colors.border },
  table: { gap: 1, backgroundColor: colors.border },
  headerRow: { backgroundColor: colors.fill },
  row: { backgroundColor: colors.surface },
  cell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
