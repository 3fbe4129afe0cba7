import { getMetersPerPixel } from '@offline-mapper/core/geo/mercator.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, SPACE } from '../../ui/tokens.ts';
import { useMapState } from '../map-context.ts';
import { captionStyles } from './Attribution.tsx';

const MAX_BAR_WIDTH_PX = 72;

export function ScaleBar(): ReactNode {
  // Rounded, so that a pan does not re-render the bar on every frame.
  const metersPerPixel = useMapState((state) =>
    Number(getMetersPerPixel(state.camera).toPrecision(3)),
  );
  const { distanceM, label } = useFormatter().findScaleStep(metersPerPixel * MAX_BAR_WIDTH_PX);
  return (
    <View role="img" aria-label={`Scale bar, ${label}`} style={[captionStyles.plate, styles.row]}>
      <View style={[styles.bar, { width: distanceM / metersPerPixel }]} />
      <Text variant="label" color="onToolbar" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm - 2, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: MAP_COLORS.paper },
});
