/** Drawings use a 100 × 100 box whose ground is at `GROUND_Y`. */
export const CENTER_X = 50;
export const GROUND_Y = 87;

const GOLDEN_RATIO = 1.618034;

export type Point = [x: number, y: number];

/** Maps `across` (-1 to 1) and `outward` (0 at the centre, 1 at the rim) onto a visible surface. */
export type Surface = (across: number, outward: number) => Point;

/** Returns `count` evenly spaced numbers from `start` to `end` inclusive. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function traceLine(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 0`;
  const left = formatPoint([x - radiusX, y]);
  return `M${left} ${arc} ${formatPoint([x + radiusX, y])} ${arc} ${left} Z`;
}

export function traceDots(centers: Point[], radiusX: number, radiusY = radiusX): string {
  return centers.map((center) => traceEllipse(center, radiusX, radiusY)).join(' ');
}

/** Traces `count` lines on `surface` that run outward from `start` to `end`. */
export function traceRays(surface: Surface, count: number, start: number, end: number): string {
  const limit = 1 - 1 / count;
  return createRange(-limit, limit, count)
    .map((across) => traceLine(createRange(start, end, 5).map((step) => surface(across, step))))
    .join(' ');
}

/** Spreads points evenly over `surface`, in the way that a sunflower spreads its seeds. */
export function scatterPoints(surface: Surface, count: number): Point[] {
  return createRange(0.08, 0.76, count).map((areaShare, index) => {
    const turnShare = ((index + 1) * GOLDEN_RATIO) % 1;
    return surface((turnShare * 2 - 1) * 0.92, Math.sqrt(areaShare));
  });
}

export function createDiscSurface([x, y]: Point, radiusX: number, radiusY: number): Surface {
  return (across, outward) => [
    x + Math.sin(across * Math.PI) * radiusX * outward,
    y + Math.cos(across * Math.PI) * radiusY * outward,
  ];
}

export function createBallSurface([x, y]: Point, radiusX: number, radiusY: number): Surface {
  return (across, outward) => {
    const polarAngle = outward * Math.PI * 0.72;
    return [x + across * Math.sin(polarAngle) * radiusX, y - Math.cos(polarAngle) * radiusY];
  };
}
