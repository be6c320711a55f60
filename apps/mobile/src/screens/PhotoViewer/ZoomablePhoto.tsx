import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LocalPhoto } from '../../database/localRecords';
import { VisitPhoto } from '../shared/VisitPhoto';
import { limitTranslation, NO_ZOOM, scaleAroundPoint, type Size } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomablePhotoProps {
  photo: LocalPhoto;
  viewport: Size;
  /** While true, a drag moves the photo. Setting it to false zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({
  photo,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const photoSize = { width: photo.width, height: photo.height };

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const computeZoom = (factor: number, touchX: number, touchY: number): typeof NO_ZOOM => {
    'worklet';
    const focus = { x: touchX - viewport.width / 2, y: touchY - viewport.height / 2 };
    return limitTranslation(scaleAroundPoint(zoom.get(), factor, focus), photoSize, viewport);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(computeZoom(scaleChange, focalX, focalY));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(limitTranslation({ scale, x: x + changeX, y: y + changeY }, photoSize, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!isZoomed) zoom.set(withTiming({ ...computeZoom(DOUBLE_TAP_SCALE, x, y) }));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The detector's view is not transformed, so touch coordinates are in the viewport.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[viewport, styles.frame]}>
        <Animated.View style={zoomStyle}>
          <VisitPhoto isFullResolution photo={photo} contentFit="contain" style={viewport} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
