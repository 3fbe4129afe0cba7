import { unionBounds } from '@offline-mapper/core/geo/bounds.ts';
import { calculateGeometryBounds } from '@offline-mapper/core/geo/geometry.ts';
import { fitCamera } from '@offline-mapper/core/geo/mercator.ts';
import type { Camera, Size } from '@offline-mapper/core/geo/types.ts';
import { fitCameraToMap } from '@offline-mapper/core/map-catalog/map-view.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useMemo, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ContourArt } from '../../ui/ContourArt.tsx';
import { useColors } from '../../ui/theme.ts';
import { LockArt } from './LockArt.tsx';
import { ShapeOverlay, type ThumbnailShape } from './ShapeOverlay.tsx';
import { TerrainArt } from './TerrainArt.tsx';
import { TileMosaic } from './TileMosaic.tsx';

const NO_SHAPES: readonly ThumbnailShape[] = [];

const SHAPE_FITS = {
  overview: { padding: { top: 10, right: 10, bottom: 10, left: 10 }, maxZoom: 16 },
  detail: { padding: { top: 22, right: 22, bottom: 22, left: 22 }, maxZoom: 18 },
};

type ShapeFit = keyof typeof SHAPE_FITS;

/** Crops the map's rim, which is often transparent or a margin. */
const MAP_CROP_ZOOM = 0.25;

function findCamera(
  map: BaseMap | undefined,
  shapes: readonly ThumbnailShape[],
  size: Size,
  fit: ShapeFit,
): Camera | null {
  const bounds = unionBounds(shapes.map(({ geometry }) => calculateGeometryBounds(geometry)));
  if (bounds) return fitCamera(bounds, { size, ...SHAPE_FITS[fit] });
  if (map === undefined) return null;
  const camera = fitCameraToMap(map, { size, mode: 'cover' });
  return { ...camera, zoom: camera.zoom + MAP_CROP_ZOOM };
}

interface MapThumbnailProps {
  map: BaseMap | undefined;
  /** Memoized, and null while they load. The view fits them, or the map when there are none. */
  shapes?: readonly ThumbnailShape[] | null;
  /** `detail` zooms in far enough to separate shapes that lie a few metres apart. */
  fit?: ShapeFit;
  /** Replaces the fitted view. Memoized. */
  camera?: Camera;
  /** Sets the size and the corners. */
  style: StyleProp<ViewStyle>;
}

/** A still picture of a map with shapes on it. Drawn terrain stands in for a map without tiles. */
export function MapThumbnail({
  map,
  shapes = NO_SHAPES,
  fit = 'overview',
  camera: fixedCamera,
  style,
}: MapThumbnailProps): ReactNode {
  const colors = useColors();
  const [size, setSize] = useState<Size | null>(null);
  const camera = useMemo(
    () => size && shapes && (fixedCamera ?? findCamera(map, shapes, size, fit)),
    [fixedCamera, map, shapes, size, fit],
  );
  if (map?.isLocked && shapes?.length === 0) return <LockArt isLocked style={style} />;
  return (
    <View
      aria-hidden
      style={[{ backgroundColor: colors.land, overflow: 'hidden' }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size.height))
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {!map?.hasTiles && <TerrainArt hasIcon={shapes?.length === 0} />}
      {map?.hasTiles && map.isLocked && <ContourArt color={colors.inputBorder} fit="cover" />}
      {size && camera && map?.hasTiles && (
        <TileMosaic key={map.id} map={map} camera={camera} size={size} />
      )}
      {size && camera && shapes && <ShapeOverlay shapes={shapes} camera={camera} size={size} />}
    </View>
  );
}
