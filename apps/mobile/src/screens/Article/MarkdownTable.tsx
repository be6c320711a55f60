import type { Tokens } from 'marked';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, RADIUS, SPACING } from '../../theme';
import { MarkdownText } from './MarkdownText';

/** At the default text size. A table with too many columns for the screen scrolls sideways. */
const MIN_COLUMN_WIDTH = 92;

export function MarkdownTable({ table }: { table: Tokens.Table }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = table.header.length * MIN_COLUMN_WIDTH * fontScale;

  return (
    <View style={styles.frame}>
      <ScrollView horizontal contentContainerStyle={[styles.table, { width }]}>
        <View accessible style={[styles.row, styles.headerRow]}>
          <Cells cells={table.header} />
        </View>
        {table.rows.map((cells, index) => (
          <View key={index} accessible style={[styles.row, index > 0 && styles.dividedRow]}>
            <Cells cells={cells} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function Cells({ cells }: { cells: Tokens.TableCell[] }): ReactNode {
  const styles = useStyles();
  return cells.map(({ tokens, header: isHeader, align }, index) => (
    <View key={index} style={styles.cell}>
      <MarkdownText
        tokens={tokens}
        variant="label"
        color={isHeader ? 'primary' : 'text'}
        style={[isHeader ? styles.headerText : styles.bodyText, { textAlign: align ?? 'left' }]}
      />
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  table: { flexGrow: 1, flexDirection: 'column' },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  headerRow: { backgroundColor: colors.primaryContainer },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1 },
  headerText: { fontFamily: FONT_FAMILIES.semibold },
  bodyText: { fontFamily: FONT_FAMILIES.regular },
}));
