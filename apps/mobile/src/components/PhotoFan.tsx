import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SHADOWS } from '../theme';
import { Illustration } from './Illustration';

const FRAME_WIDTH = 6;

/** Three overlapping prints: the artwork of an empty list. */
export function PhotoFan(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.canvas}>
        <View style={[styles.frame, styles.side, styles.left]}>
          <Illustration name="facade" style={styles.image} />
        </View>
        <View style={[styles.frame, styles.side, styles.right]}>
          <Illustration name="house" style={styles.image} />
        </View>
        <View style={[styles.frame, styles.center]}>
          <Illustration name="livingRoomGreen" style={styles.image} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Two views, because Yoga applies aspectRatio before maxWidth.
  container: { width: 330, maxWidth: '100%' },
  canvas: { width: '100%', aspectRatio: 1.55 },
  frame: {
    position: 'absolute',
    padding: FRAME_WIDTH,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.high,
  },
  image: { flex: 1, borderRadius: RADIUS.card - FRAME_WIDTH },
  center: { left: '23.5%', width: '53%', height: '93%' },
  side: { top: '16%', width: '42%', height: '76%' },
  left: { left: '3%', transform: [{ rotate: '-9deg' }] },
  right: { right: '3%', transform: [{ rotate: '9deg' }] },
}));
