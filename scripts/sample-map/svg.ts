import type { Path, Point } from './geometry.ts';

export type Attributes = Record<string, string | number>;

/** Values and `content` are written unescaped: all of them are constants of this script. */
export function createElement(name: string, attributes: Attributes, content = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${content}</${name}>`;
}

export function formatLine(path: Path): string {
  return `M${path.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ')}`;
}

export function formatCircle({ x, y }: Point, radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

export function drawLines(paths: Path[], color: string, width: number, extra?: Attributes): string {
  const d = paths.map(formatLine).join('');
  return createElement('path', { d, fill: 'none', stroke: color, 'stroke-width': width, ...extra });
}

export function drawRings(rings: Path[], attributes: Attributes): string {
  const d = rings.map((ring) => `${formatLine(ring)}Z`).join('');
  return createElement('path', { d, ...attributes });
}

export function drawCircles(centers: Point[], radius: number, attributes: Attributes): string {
  const d = centers.map((center) => formatCircle(center, radius)).join('');
  return createElement('path', { d, ...attributes });
}
