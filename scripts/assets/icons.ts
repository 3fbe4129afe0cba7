import sharp from 'sharp';

const SIZE_PX = 1024;
const DARK = '#14191F';
const YELLOW = '#FFD233';
const WHITE = '#FFFFFF';

const CONTOUR_RADII = [215, 310, 410, 515, 625, 740];
const CONTOUR_VERTEX_COUNT = 240;
/** Contours that fit inside a circular mask without being cut. */
const INNER_CONTOUR_COUNT = 3;
/** Android's safe zone is a circle of 66 dp in a 108 dp layer. */
const ADAPTIVE_SCALE = 0.64;

/** A map pin with a hole, centred on the origin. */
const PIN_PATH =
  'M0 150C-34 120-112 48-112-28a112 112 0 0 1 224 0C112 48 34 120 0 150Z' +
  'M0-70a42 42 0 1 0 0 84a42 42 0 1 0 0-84Z';

/** Returns each icon's PNG by file name. */
export async function renderIcons(): Promise<Record<string, Buffer>> {
  const background = `<rect x="-512" y="-512" width="1024" height="1024" fill="${DARK}"/>`;
  const disc = `<circle r="508" fill="${DARK}"/>`;
  const emblem = drawEmblem(YELLOW, INNER_CONTOUR_COUNT);
  const fullEmblem = drawEmblem(YELLOW, CONTOUR_RADII.length);
  const monochromeEmblem = drawEmblem(WHITE, INNER_CONTOUR_COUNT);
  return {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': await rasterizeShapes(background + scaleShapes(fullEmblem, 1.12))
      .removeAlpha()
      .toBuffer(),
    'adaptive-icon.png': await rasterizeShapes(scaleShapes(emblem, ADAPTIVE_SCALE)).toBuffer(),
    'monochrome-icon.png': await rasterizeShapes(
      scaleShapes(monochromeEmblem, ADAPTIVE_SCALE),
    ).toBuffer(),
    'splash-icon.png': await rasterizeShapes(disc + scaleShapes(emblem, 0.96)).toBuffer(),
  };
}

function drawEmblem(color: string, contourCount: number): string {
  const contours = CONTOUR_RADII.slice(0, contourCount).map((radius, index) => {
    const opacity = 0.62 * 0.66 ** index;
    return `<polygon points="${traceContour(radius)}" fill="none" stroke="${WHITE}"
      stroke-opacity="${opacity}" stroke-width="15" stroke-linejoin="round"/>`;
  });
  return `${contours.join('')}<path d="${PIN_PATH}" fill="${color}" fill-rule="evenodd"/>`;
}

/** Returns the SVG points of a circle that is distorted more the larger `radius` is. */
function traceContour(radius: number): string {
  const phase = radius / 420;
  const amplitude = 0.7 + radius / 1000;
  return Array.from({ length: CONTOUR_VERTEX_COUNT }, (_, index) => {
    const angle = (index / CONTOUR_VERTEX_COUNT) * 2 * Math.PI;
    const distortion =
      0.045 * Math.sin(2 * angle + 2.6) +
      0.05 * Math.sin(3 * angle + phase + 0.9) +
      0.022 * Math.sin(5 * angle - phase);
    const distance = radius * (1 + amplitude * distortion);
    return `${distance * Math.cos(angle)},${distance * Math.sin(angle)}`;
  }).join(' ');
}

function scaleShapes(shapes: string, scale: number): string {
  return `<g transform="scale(${scale})">${shapes}</g>`;
}

function rasterizeShapes(shapes: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}"
    viewBox="-512 -512 1024 1024">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}
