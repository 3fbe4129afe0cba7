import {
  findProfileSample,
  type ProfileSample,
} from '@offline-mapper/core/model/elevation-profile.ts';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapLayerGroup } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme.ts';
import { MAP_COLORS, SPACE } from '../../../ui/tokens.ts';
import { CHART_HEIGHTS, createProfileChart } from './profile-chart.ts';

/** A screen reader's swipe moves the marker by this share of the track. */
const ACCESSIBILITY_STEP = 0.05;

/** In a lower window, the sheet's footer would cover the regular chart's axis. */
const MIN_REGULAR_WINDOW_HEIGHT = 600;

/** The altitude along the track. Touching it moves a marker here and on the map. */
export function ElevationProfile({ samples }: { samples: readonly ProfileSample[] }): ReactNode {
  const colors = useColors();
  const { formatDistance, formatHeight } = useFormatter();
  const [width, setWidth] = useState(0);
  const isWindowLow = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const height = CHART_HEIGHTS[isWindowLow ? 'compact' : 'regular'];
  const chart = useMemo(() => createProfileChart(samples, width, height), [samples, width, height]);
  const [markerDistanceM, setMarkerDistanceM] = useState(chart.summitDistanceM);
  const marker = findProfileSample(samples, markerDistanceM);

  useMapLayerGroup(
    'tool',
    useMemo(
      () =>
        buildSelectionGroup(
          'profile-marker',
          marker ? [{ type: 'Point', coordinates: marker.position }] : [],
        ),
      [marker],
    ),
  );

  const moveMarker = (x: number): void => setMarkerDistanceM(chart.getDistanceM(x));
  const dragGesture = usePanGesture({
    // A vertical drag scrolls the sheet.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: ({ x }) => scheduleOnRN(moveMarker, x),
    onUpdate: ({ x }) => scheduleOnRN(moveMarker, x),
  });

  if (marker === undefined) return null;
  const { x, y } = chart.getPoint(marker);
  const formatLength = (distanceM: number): string => joinQuantity(formatDistance(distanceM));
  const markerText = `${joinQuantity(formatHeight(marker.altitudeM))} at ${formatLength(marker.distanceM)}`;
  return (
    <View
      accessible
      role="slider"
      aria-label="Elevation profile"
      aria-valuetext={markerText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        moveMarker(x + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP * width)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={{ height }}>
          <Svg width={width} height={height} style={styles.drawing}>
            <Path d={chart.gridPath} stroke={colors.border} />
            <Path d={chart.areaPath} fill={MAP_COLORS.track} fillOpacity={0.14} />
            <Path
              d={chart.linePath}
              fill="none"
              stroke={MAP_COLORS.track}
              strokeWidth={2.2}
              strokeLinejoin="round"
            />
            <Path d={`M${x} 0V${height}`} stroke={colors.text} strokeWidth={1.4} />
            <Circle
              cx={x}
              cy={y}
              r={6}
              fill={colors.accent}
              stroke={MAP_COLORS.ink}
              strokeWidth={2.4}
            />
          </Svg>
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={1.2}
            style={[
              styles.markerText,
              x > width / 2 ? { right: width - x + SPACE.sm } : { left: x + SPACE.sm },
            ]}
          >
            {markerText}
          </Text>
        </View>
      </GestureDetector>
      <View style={styles.axis}>
        {[0, chart.lengthM / 2, chart.lengthM].map((distanceM, index) => (
          <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatLength(distanceM)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  markerText: { position: 'absolute', top: -2, fontVariant: ['tabular-nums'], userSelect: 'none' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 2 },
});
