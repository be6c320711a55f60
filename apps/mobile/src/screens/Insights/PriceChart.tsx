import type { PricePoint } from '@property-visit-notes/domain';
import { partition } from 'es-toolkit';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { Touchable } from '../../components';
import { useTheme } from '../../theme';
import { useOpenVisit } from '../shared/useOpenVisit';
import { ChartAxes } from './ChartAxes';
import { CHART_HEIGHT, computeChartGeometry, findTouchedPoint } from './chartGeometry';

const FRONTIER_RADIUS = 7;
const POINT_RADIUS = 5;
const DENSE_POINT_RADIUS = 3;
const MIN_DENSE_POINT_COUNT = 50;

interface PriceChartProps {
  points: readonly PricePoint[];
  currency: string;
  budget: number | null;
  budgetLabel: string;
  /** Replaces the chart for screen readers. */
  summary: string;
}

/** Plots score against price. A tap opens the nearest point's visit. */
export function PriceChart({ points, summary, ...axesProps }: PriceChartProps): ReactNode {
  const { colors } = useTheme();
  const openVisit = useOpenVisit();
  const [width, setWidth] = useState(0);
  const touchedPointRef = useRef<PricePoint | null>(null);
  const geometry = computeChartGeometry(points, axesProps.budget, width);
  const { getX, getY } = geometry;
  const [frontierPoints, otherPoints] = partition(points, (point) => point.isOnFrontier);
  const otherRadius = points.length < MIN_DENSE_POINT_COUNT ? POINT_RADIUS : DENSE_POINT_RADIUS;

  // The point is chosen where the finger lands, since it drifts before it lifts.
  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchedPointRef.current = findTouchedPoint(points, geometry, nativeEvent);
  }

  function handlePress(): void {
    if (touchedPointRef.current) openVisit(touchedPointRef.current.visit);
    touchedPointRef.current = null;
  }

  function renderPoint({ visit, price, unroundedScore }: PricePoint, radius: number): ReactNode {
    return <Circle key={visit.id} cx={getX(price)} cy={getY(unroundedScore)} r={radius} />;
  }

  return (
    <Touchable
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPressIn={handlePressIn}
      onPress={handlePress}
    >
      <View style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartAxes geometry={geometry} width={width} {...axesProps} />
            <G fill={colors.outline} stroke={colors.surface}>
              {otherPoints.map((point) => renderPoint(point, otherRadius))}
            </G>
            <Polyline
              points={frontierPoints
                .map((point) => `${getX(point.price)},${getY(point.unroundedScore)}`)
                .join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={1.5}
            />
            <G fill={colors.primary} stroke={colors.surface} strokeWidth={2}>
              {frontierPoints.map((point) => renderPoint(point, FRONTIER_RADIUS))}
            </G>
          </Svg>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A touch's location is relative to the view that it hits, which must be the whole chart.
  drawing: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
