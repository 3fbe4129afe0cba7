import sharp from 'sharp';
import { createGrid, GRID_SIZE, sampleGradient, type Grid } from './grid.ts';

const SHADOW_RGB = [40, 78, 100];
const LIGHT_RGB = [255, 250, 214];

/** Returns a translucent PNG of the whole grid: warm towards the north-west light, cool away. */
export function renderRelief(terrain: Grid): Promise<Buffer> {
  const illuminations = createGrid((point) => {
    const { x, y } = sampleGradient(terrain, point);
    // The last term darkens steep ground whichever way it faces.
    return Math.tanh(0.12 + 2 * x + 0.95 * y - 0.3 * Math.hypot(x, y));
  });
  const pixels = illuminations.flatMap((illumination) =>
    illumination > 0 ? [...LIGHT_RGB, 125 * illumination] : [...SHADOW_RGB, -76 * illumination],
  );
  return sharp(Uint8Array.from(pixels), {
    raw: { width: GRID_SIZE, height: GRID_SIZE, channels: 4 },
  })
    .png()
    .toBuffer();
}
