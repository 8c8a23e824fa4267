/** Drawings use a 100 × 100 box whose ground is at `GROUND_Y`. */
export const CENTER_X = 50;
export const GROUND_Y = 87;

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

/** Returns staggered rows of points on `surface`, with more points toward the rim. */
export function scatterPoints(surface: Surface, rowCount: number): Point[] {
  return createRange(0.3, 0.84, rowCount).flatMap((outward, rowIndex) => {
    const pointCount = 2 + Math.round(rowIndex * 1.5);
    const limit = 1 - 1 / pointCount;
    return createRange(-limit, limit, pointCount).map((across, index) =>
      surface(across, outward + (index % 2 === 0 ? -0.03 : 0.03)),
    );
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
