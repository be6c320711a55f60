import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Row({ gap = 'sm', style, ...viewProps }: RowProps): ReactNode {
  return <View style={[styles.row, { gap: SPACING[gap] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
