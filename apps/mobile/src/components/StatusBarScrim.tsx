import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useTheme } from '../theme';

/** A gradient that keeps the status bar legible over a photo. Render it after the photo. */
export function StatusBarScrim(): ReactNode {
  const { background } = useTheme().colors;
  const height = useSafeAreaInsets().top + SPACING.xl;
  const backgroundImage = `linear-gradient(${background}CC, ${background}00)`;
  return <View style={[styles.scrim, { height, backgroundImage }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
