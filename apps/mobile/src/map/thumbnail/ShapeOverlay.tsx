import { getGeometryType, listPaths } from '@offline-mapper/core/geo/geometry.ts';
import { projectToScreen } from '@offline-mapper/core/geo/mercator.ts';
import type { Camera, Geometry, Position, Size } from '@offline-mapper/core/geo/types.ts';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAP_COLORS } from '../../ui/tokens.ts';

/** A thumbnail is too small to show more of one line or ring. */
const MAX_PATH_VERTEX_COUNT = 200;

/** Each shape is a native view. */
const MAX_SHAPE_COUNT = 300;

/** More large points than this would cover a card's thumbnail. */
const MAX_LARGE_POINT_COUNT = 16;

const DRAWING_ORDER = ['polygon', 'line', 'point'];

export interface ThumbnailShape {
  geometry: Geometry;
  /** The fill of a point, or the colour of a line or polygon. */
  color: string;
  /** Defaults to white. */
  outlineColor?: string;
  /** The size of a point. */
  radius?: number;
  /** Of a line, or of a polygon's edge. */
  lineWidth?: number;
  isDashed?: boolean;
}

interface ShapeOverlayProps {
  shapes: readonly ThumbnailShape[];
  camera: Camera;
  size: Size;
}

/** Returns an even sample that is small enough to draw. */
export function sampleShapes<Shape>(shapes: readonly Shape[]): Shape[] {
  const stride = Math.ceil(shapes.length / MAX_SHAPE_COUNT);
  return shapes.filter((_, index) => index % stride === 0);
}

export function choosePointRadius(shapeCount: number): number {
  return shapeCount > MAX_LARGE_POINT_COUNT ? 4 : 7;
}

function samplePath(path: readonly Position[]): Position[] {
  const step = Math.ceil(path.length / MAX_PATH_VERTEX_COUNT);
  return path.filter((_, index) => index % step === 0 || index === path.length - 1);
}

function renderShape(
  {
    geometry,
    color,
    outlineColor = MAP_COLORS.paper,
    radius = 3.5,
    lineWidth = 1.8,
    isDashed,
  }: ThumbnailShape,
  camera: Camera,
  size: Size,
): ReactNode {
  const paths = listPaths(geometry).map((path) =>
    samplePath(path).map((position) => projectToScreen(position, camera, size)),
  );
  const type = getGeometryType(geometry);
  if (type === 'point') {
    return paths
      .flat()
      .map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={radius}
          fill={color}
          stroke={outlineColor}
          strokeWidth={radius / 3 + 0.5}
        />
      ));
  }
  const data = paths
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  return (
    <>
      <Path
        d={data}
        fill={type === 'polygon' ? color : 'none'}
        fillOpacity={0.35}
        fillRule="evenodd"
        stroke={outlineColor}
        strokeWidth={lineWidth + 1.4}
        strokeLinejoin="round"
      />
      <Path
        d={data}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeDasharray={isDashed ? [lineWidth * 2, lineWidth * 1.5] : undefined}
        strokeLinejoin="round"
      />
    </>
  );
}

/** Draws a few shapes over a thumbnail. */
export function ShapeOverlay({ shapes, camera, size }: ShapeOverlayProps): ReactNode {
  const orderedShapes = DRAWING_ORDER.flatMap((type) =>
    shapes.filter(({ geometry }) => getGeometryType(geometry) === type),
  );
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {orderedShapes.map((shape, index) => (
        <Fragment key={index}>{renderShape(shape, camera, size)}</Fragment>
      ))}
    </Svg>
  );
}
