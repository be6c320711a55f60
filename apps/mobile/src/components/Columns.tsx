import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme';

interface ColumnsProps {
  /** At the default text size. The default fits a stepper. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Equal columns that wrap on a narrow screen or with large text. */
export function Columns({ minColumnWidth = 112, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * Math.max(1, fontScale) }];
  return (
    <View style={styles.container}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
