import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const RING_COUNT = 10;
const VERTEX_COUNT = 96;

/** Returns one contour of a hill: a circle bent by three waves that drift from ring to ring. */
function buildRingPath(ringIndex: number): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, vertexIndex) => {
    const angle = (2 * Math.PI * vertexIndex) / VERTEX_COUNT;
    const wave =
      0.09 * Math.sin(3 * angle + 1.2 + ringIndex * 0.06) +
      0.05 * Math.sin(2 * angle + 3.4) +
      0.03 * Math.sin(5 * angle + ringIndex * 0.22);
    const radius = (38 + ringIndex * 9) * (1 + wave);
    return `${(1.2 * radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}

const RING_PATHS = Array.from({ length: RING_COUNT }, (_, ringIndex) => buildRingPath(ringIndex));

interface ContourArtProps {
  color: string;
  /** `cover` crops the hill to fill its parent. */
  fit?: 'contain' | 'cover';
}

/** The app's illustration: contour lines that fade outwards. Fills its parent. */
export function ContourArt({ color, fit = 'contain' }: ContourArtProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={fit === 'cover' ? '-170 -110 340 220' : '-170 -136 340 272'}
      preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      style={StyleSheet.absoluteFill}
    >
      {RING_PATHS.map((path, ringIndex) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={1.3}
          strokeOpacity={0.62 - ringIndex * 0.056}
        />
      ))}
    </Svg>
  );
}
