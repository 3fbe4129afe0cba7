type Oklab = [lightness: number, a: number, b: number];

const CHANNEL_LEVELS = ['00', '20', '40', '60', '80', 'A0', 'C0', 'E0', 'FF'];

/** Converts `#RRGGBB` to Oklab, in which distance approximates perceived difference. */
function toOklab(color: string): Oklab {
  const readLinearChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  const [red, green, blue] = [readLinearChannel(1), readLinearChannel(3), readLinearChannel(5)];
  const long = Math.cbrt(0.4122 * red + 0.5363 * green + 0.0514 * blue);
  const medium = Math.cbrt(0.2119 * red + 0.6807 * green + 0.1074 * blue);
  const short = Math.cbrt(0.0883 * red + 0.2817 * green + 0.63 * blue);
  return [
    0.2105 * long + 0.7936 * medium - 0.0041 * short,
    1.978 * long - 2.4286 * medium + 0.4506 * short,
    0.0259 * long + 0.7828 * medium - 0.8087 * short,
  ];
}

function calculateDistance(first: Oklab, second: Oklab): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** Excludes colours close to the map's black and white outlines, and red, orange and yellow. */
function isUsableOnMap([lightness, a, b]: Oklab): boolean {
  const hueDeg = (Math.atan2(b, a) * 180) / Math.PI;
  const isReservedHue = hueDeg > 5 && hueDeg < 120 && Math.hypot(a, b) > 0.1;
  return lightness > 0.36 && lightness < 0.88 && !isReservedHue;
}

/** Returns `count` colours, each as far as possible from `usedColors` and those before it. */
export function createDistinctColors(usedColors: readonly string[], count: number): string[] {
  const candidates = CHANNEL_LEVELS.flatMap((red) =>
    CHANNEL_LEVELS.flatMap((green) => CHANNEL_LEVELS.map((blue) => `#${red}${green}${blue}`)),
  )
    .map((color) => ({ color, oklab: toOklab(color), nearestDistance: Infinity }))
    .filter(({ oklab }) => isUsableOnMap(oklab));

  function markUsed(oklab: Oklab): void {
    for (const candidate of candidates) {
      const distance = calculateDistance(candidate.oklab, oklab);
      candidate.nearestDistance = Math.min(candidate.nearestDistance, distance);
    }
  }

  for (const color of usedColors) markUsed(toOklab(color));
  return Array.from({ length: count }, () => {
    const farthest = candidates.reduce((best, candidate) =>
      candidate.nearestDistance > best.nearestDistance ? candidate : best,
    );
    markUsed(farthest.oklab);
    return farthest.color;
  });
}
