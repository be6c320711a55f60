import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../theme';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
