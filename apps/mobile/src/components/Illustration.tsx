import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import bedroom from '../../assets/illustrations/bedroom.jpg';
import facade from '../../assets/illustrations/facade.jpg';
import house from '../../assets/illustrations/house.jpg';
import kitchen from '../../assets/illustrations/kitchen.jpg';
import livingRoomClay from '../../assets/illustrations/living-room-clay.jpg';
import livingRoomGreen from '../../assets/illustrations/living-room-green.jpg';

const SOURCES = { bedroom, facade, house, kitchen, livingRoomClay, livingRoomGreen };

export type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  /** Gives the size; the 3:2 artwork is cropped to fill it. */
  style: StyleProp<ViewStyle>;
}

export function Illustration({ name, style }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image source={SOURCES[name]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
