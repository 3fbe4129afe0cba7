import sharp from 'sharp';
import { createGrid, GRID_SIZE, sampleGradient, type Grid } from './grid.ts';

const SHADOW_RGB = [52, 70, 104];
const LIGHT_RGB = [255, 250, 214];

/** Returns a translucent PNG of the whole grid: warm towards the north-west light, cool away. */
export function renderRelief(terrain: Grid): Promise<Buffer> {
  const illuminations = createGrid((point) => {
    const { x, y } = sampleGradient(terrain, point);
    // The second term darkens steep ground whichever way it faces.
    return Math.tanh(1.35 * (x + y) - 0.5 * Math.hypot(x, y));
  });
  const pixels = illuminations.flatMap((illumination) =>
    illumination > 0 ? [...LIGHT_RGB, 150 * illumination] : [...SHADOW_RGB, -88 * illumination],
  );
  return sharp(Uint8Array.from(pixels), {
    raw: { width: GRID_SIZE, height: GRID_SIZE, channels: 4 },
  })
    .png()
    .toBuffer();
}
