import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { RADIUS, SPACE } from './tokens.ts';

export const GEOMETRY_ICONS: Record<GeometryType, IconComponent> = {
  point: MapPin,
  line: Spline,
  polygon: Pentagon,
};

/** A white icon on a square of `color`, at the start of a row. */
export function ColorTile({ icon, color }: { icon: IconComponent; color: string }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: color }]}>
      <Icon icon={icon} color="onToolbar" />
    </View>
  );
}

export function LayerTile({
  layer,
}: {
  layer: { geometryType: GeometryType; color: string };
}): ReactNode {
  return <ColorTile icon={GEOMETRY_ICONS[layer.geometryType]} color={layer.color} />;
}

export function ColorDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.pill },
});
