import type { Drawing } from '@pinecap/contracts/species';
import {
  CENTER_X,
  createDiscSurface,
  createRange,
  GROUND_Y,
  type Point,
  type Surface,
  traceDots,
  traceEllipse,
  traceRays,
} from './geometry';
import { darkenColor, drawBody, drawLines, drawPatch, drawShadow, type Layer } from './layers';
import { drawPattern } from './patterns';

/** The height of the underside's ellipse relative to its width. Caps are seen from below. */
const TILT = 0.17;

/** Bézier control points from the apex to the rim, as shares of the cap's radius and height. */
const PROFILES = {
  dome: [
    [0.55, 0],
    [0.98, 0.42],
  ],
  boss: [
    [0.3, 0],
    [0.02, 0.55],
  ],
  cone: [
    [0.22, 0],
    [0.55, 0.6],
  ],
  cylinder: [
    [0.95, 0],
    [0.85, 0.5],
  ],
} satisfies Record<string, [Point, Point]>;

export interface Proportions {
  profile: keyof typeof PROFILES;
  radius: number;
  apexY: number;
  rimY: number;
  stemRadius: number;
  baseRadius: number;
  hasPores?: boolean;
}

function drawCap(drawing: Drawing, { profile, radius, apexY, rimY }: Proportions): Layer[] {
  const [[innerX, innerY], [outerX, outerY]] = PROFILES[profile];
  const height = rimY - apexY;
  const formatControl = (x: number, y: number) => `${CENTER_X + x * radius} ${apexY + y * height}`;
  const outline =
    `M${formatControl(-1, 1)} C${formatControl(-outerX, outerY)} ${formatControl(-innerX, innerY)} ` +
    `${formatControl(0, 0)} C${formatControl(innerX, innerY)} ${formatControl(outerX, outerY)} ` +
    `${formatControl(1, 1)} A${radius} ${radius * TILT + 1.5} 0 0 1 ${formatControl(-1, 1)} Z`;
  const surface: Surface = (across, outward) => {
    const ringRadius = evaluateBezier(innerX, outerX, outward) * radius;
    const ringY = apexY + evaluateBezier(innerY, outerY, outward) * height;
    const bulge = Math.sqrt(1 - across ** 2) * (1 - 2 * outward) * radius * TILT;
    return [CENTER_X + across * ringRadius * 0.94, ringY + bulge + 1 - outward];
  };
  return [drawBody(outline, drawing.capColor), drawPattern(drawing, surface)];
}

/** Evaluates a cubic Bézier curve that runs from 0 to 1. */
function evaluateBezier(firstControl: number, secondControl: number, step: number): number {
  const remainder = 1 - step;
  return 3 * remainder * step * (remainder * firstControl + step * secondControl) + step ** 3;
}

function drawUnderside(color: string, { radius, rimY, hasPores }: Proportions): Layer[] {
  const center: Point = [CENTER_X, rimY + 1];
  const surface = createDiscSurface(center, radius - 2, radius * TILT - 0.5);
  const detailColor = darkenColor(color, 0.3);
  const pores = [0.5, 0.68, 0.86].flatMap((outward) =>
    createRange(-1, 1, Math.round(outward * 30)).map((across) => surface(across, outward)),
  );
  return [
    drawBody(traceEllipse(center, radius - 2, radius * TILT - 0.5), color),
    hasPores
      ? drawPatch(traceDots(pores, 0.7, 0.45), detailColor)
      : drawLines(traceRays(surface, radius, 0.1, 1), detailColor, 0.5),
  ];
}

function drawStem(color: string, { rimY, stemRadius, baseRadius }: Proportions): Layer[] {
  const traceSide = (share: number) =>
    `M${CENTER_X + stemRadius * share} ${rimY + 1} ` +
    `C${CENTER_X + stemRadius * share} ${rimY + 14} ${CENTER_X + baseRadius * 1.25 * share} 74 ` +
    `${CENTER_X + baseRadius * share} ${GROUND_Y - 2} `;
  const rightSide =
    `Q${CENTER_X + 2} ${GROUND_Y + 3} ${CENTER_X + baseRadius} ${GROUND_Y - 2} ` +
    `C${CENTER_X + baseRadius * 1.25} 74 ${CENTER_X + stemRadius} ${rimY + 14} ` +
    `${CENTER_X + stemRadius} ${rimY + 1} `;
  const top = `Q${CENTER_X} ${rimY - 2} ${CENTER_X - stemRadius} ${rimY + 1} Z`;
  return [
    drawBody(traceSide(-1) + rightSide + top, color),
    drawShadow(`${traceSide(0.35)}${rightSide}Z`),
  ];
}

export function drawMushroom(drawing: Drawing, proportions: Proportions): Layer[] {
  return [
    ...drawCap(drawing, proportions),
    ...drawUnderside(drawing.undersideColor, proportions),
    ...drawStem(drawing.stemColor, proportions),
  ];
}
