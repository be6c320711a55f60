import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider } from '../../components';
import { SPACING } from '../../theme';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

/** The `ListRow`s that end an `InsightCard`: the first three, then ten more at each request. */
export function ExpandableRows({ children: rows }: { children: ReactElement[] }): ReactNode {
  const { t } = useLingui();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const addedCount = Math.min(rows.length - rowCount, ROW_COUNT_STEP);

  return (
    <View style={styles.rows}>
      {rows.slice(0, rowCount).map((row) => (
        <Fragment key={row.key}>
          <Divider isInset />
          {row}
        </Fragment>
      ))}
      {addedCount > 0 && (
        <>
          <Divider isInset />
          <Button
            isCompact
            variant="text"
            label={t`Show ${addedCount} more`}
            onPress={() => setRowCount(rowCount + addedCount)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the card's padding, since a `ListRow` has its own.
  rows: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.lg, marginTop: SPACING.xs },
});
