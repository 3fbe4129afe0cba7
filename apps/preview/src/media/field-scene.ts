// Draws the landscapes that the simulated camera sees. The same `sceneIndex` gives the same scene.

const WIDTH = 1200;
const HEIGHT = 900;

const PALETTES = [
  {
    sky: ['#5c9fdc', '#dcecf5'],
    ridges: ['#a3b9cf', '#7495a3', '#5d8a5b'],
    field: ['#9dbf5a', '#567f34'],
  },
  {
    sky: ['#7f9cc9', '#fbdcae'],
    ridges: ['#c4aeb0', '#95909a', '#6d7d55'],
    field: ['#dcbb62', '#a17c34'],
  },
  {
    sky: ['#8db4cf', '#eef2ee'],
    ridges: ['#b7c6cc', '#87a39f', '#4f7a5e'],
    field: ['#7fb069', '#3f6f3c'],
  },
] as const;

type Context = CanvasRenderingContext2D;

/** Returns a repeatable value in [0, 1). */
function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 1) * 43758.5453;
  return value - Math.floor(value);
}

function createGradient(
  context: Context,
  [topColor, bottomColor]: readonly [string, string],
  top: number,
  bottom: number,
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  return gradient;
}

function fillPath(context: Context, color: string | CanvasGradient, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function strokePath(context: Context, color: string, lineWidth: number, path: string): void {
  Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round' });
  context.stroke(new Path2D(path));
}

function getRidgePath(seed: number, baseY: number, amplitude: number): string {
  let path = `M0 ${HEIGHT}`;
  for (let x = 0; x <= WIDTH; x += 8) {
    const wave = [1, 2.3, 5.1, 11.7].reduce(
      (sum, frequency) => sum + Math.sin((x * frequency) / 210 + seed * frequency) / frequency,
      0,
    );
    path += `L${x} ${baseY + wave * amplitude}`;
  }
  return `${path}V${HEIGHT}Z`;
}

function drawClouds(context: Context, seed: number, timeS: number): void {
  context.fillStyle = '#ffffff38';
  for (let index = 0; index < 28; index++) {
    const cloudSeed = seed + (index % 4);
    const x = getNoise(cloudSeed) * WIDTH + getNoise(index) * 190 + timeS * 25;
    const y = 60 + getNoise(cloudSeed + 9) * 170 + getNoise(index + 40) * 24;
    context.beginPath();
    context.ellipse(x, y, 95, 20, 0, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawTrees(context: Context, seed: number): void {
  for (let index = 0; index < 46; index++) {
    const x = getNoise(seed + (index % 3) + 20) * WIDTH + (getNoise(index + seed) - 0.5) * 300;
    const size = 12 + getNoise(index + 70) * 13;
    const color = index % 2 === 0 ? '#2c5238' : '#38633f';
    fillPath(context, color, `M${x} ${615 - size * 4}l${size} ${size * 4}h${-2 * size}Z`);
  }
}

function drawGrass(context: Context, seed: number, timeS: number): void {
  for (let index = 0; index < 900; index++) {
    const depth = getNoise(index + 0.5);
    const sway = (getNoise(index + 0.2) - 0.5 + Math.sin(timeS * 2) * 0.3) * 16 * depth;
    const path = `M${getNoise(seed + index) * WIDTH} ${625 + depth * 285}l${sway} ${-4 - depth * 26}`;
    strokePath(context, index % 2 === 0 ? '#ffffff26' : '#1c300f30', 1 + depth * 2, path);
  }
}

function drawPole(context: Context): void {
  for (const x of [-95, 0, 95]) {
    strokePath(context, '#2b3036', 2, `M-900 -470Q-400 -420 ${x} -585Q450 -400 900 -430`);
    strokePath(context, '#e9eef0', 13, `M${x} -582v20`);
  }
  strokePath(context, '#5b4330', 24, 'M0 0V-555');
  strokePath(context, '#7a5c42', 7, 'M-6 0V-550');
  strokePath(context, '#4a3728', 14, 'M-115 -550H115');
  strokePath(context, '#4a3728', 6, 'M-70 -550L0 -480L70 -550');
  fillPath(context, '#ffd233', 'M-15 -230h30v38h-30Z');
}

function drawBarn(context: Context): void {
  fillPath(context, '#8a5a3a', 'M-190 -40V-210L-60 -320L70 -210V-40Z');
  fillPath(context, '#69432c', 'M70 -40V-210H270V-60Z');
  fillPath(context, '#a8442f', 'M-66 -328L160 -312L292 -200L72 -196Z');
  for (let x = -170; x < 70; x += 22) strokePath(context, '#00000022', 2, `M${x} -42V-205`);
  fillPath(context, '#33241a', 'M-105 -40V-160H-15V-40Z');
  strokePath(context, '#5a2a1e', 12, 'M-205 -198L-62 -324L74 -200');
}

function drawGate(context: Context): void {
  for (const y of [-50, -105, -160])
    strokePath(context, '#55595c', 2, `M-900 ${y - 30}L-170 ${y}M170 ${y}L900 ${y - 20}`);
  for (const x of [-520, -170, 170, 520]) strokePath(context, '#5f4732', 24, `M${x} 0V-205`);
  for (const y of [-35, -80, -125, -170]) strokePath(context, '#b89a72', 15, `M-155 ${y}H155`);
  strokePath(context, '#a3845d', 15, 'M-150 -35L150 -170');
}

const SUBJECTS = [drawPole, drawBarn, drawGate, drawPole] as const;

/** Draws the scene as it is `timeS` into a video. */
export function drawFieldScene(canvas: HTMLCanvasElement, sceneIndex: number, timeS = 0): void {
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('canvas has no 2d context');
  const palette = PALETTES[sceneIndex % PALETTES.length] ?? PALETTES[0];
  const drawSubject = SUBJECTS[sceneIndex % SUBJECTS.length] ?? SUBJECTS[0];
  const seed = sceneIndex * 7 + 1;

  context.setTransform(canvas.width / WIDTH, 0, 0, canvas.height / HEIGHT, 0, 0);
  fillPath(context, createGradient(context, palette.sky, 0, 480), `M0 0H${WIDTH}V${HEIGHT}H0Z`);
  drawClouds(context, seed, timeS);
  palette.ridges.forEach((color, index) => {
    fillPath(context, color, getRidgePath(seed + index * 2, 370 + index * 85, 62 - index * 20));
  });
  drawTrees(context, seed);
  fillPath(
    context,
    createGradient(context, palette.field, 600, HEIGHT),
    getRidgePath(seed, 604, 5),
  );
  drawGrass(context, seed, timeS);
  context.translate(520 + getNoise(seed) * 160, 790);
  drawSubject(context);
}
