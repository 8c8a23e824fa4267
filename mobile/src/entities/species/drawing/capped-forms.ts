import type { Drawing } from '@pinecap/contracts/species';
import { CENTER_X, createDiscSurface, createRange, GROUND_Y, type Point, type Surface, traceDots, traceEllipse, traceRays } from './geometry';
import { darkenColor, drawBody, drawLines, drawPatch, drawShadow, type FormRenderer, type Layer, lightenColor, placeCopies } from './layers';
import { drawPattern } from './patterns';

/** The height of the underside's ellipse relative to its width. Caps are seen from below. */
const TILT = 0.17;

/** Bézier control points from the apex to the rim, as shares of the cap's radius and height. */
const PROFILES = {
  dome: [[0.55, 0], [0.98, 0.42]],
  boss: [[0.3, 0], [0.02, 0.55]],
  cone: [[0.22, 0], [0.55, 0.6]],
  cylinder: [[0.95, 0], [0.85, 0.5]],
} satisfies Record<string, [Point, Point]>;

interface Proportions {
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
  return [drawBody(traceSide(-1) + rightSide + top, color), drawShadow(`${traceSide(0.35)}${rightSide}Z`)];
}

function drawMushroom(drawing: Drawing, proportions: Proportions): Layer[] {
  return [
    ...drawCap(drawing, proportions),
    ...drawUnderside(drawing.undersideColor, proportions),
    ...drawStem(drawing.stemColor, proportions),
  ];
}

const SKIRT = 'M45 53 Q50 54.5 55 53 Q56 58 59.5 61 Q55 64 50 62.5 Q45 64 40.5 61 Q44 58 45 53 Z';
const COLLAR = 'M44.5 51 Q50 53 55.5 51 Q57 53.5 55.5 55 Q50 57 44.5 55 Q43 53.5 44.5 51 Z';
const SAC = 'M38 71 Q43 73 46 78 Q49 73 53 72 Q55 76 57 77 Q59 72 62.5 71 C65 83 60 89 50 89 C40 89 35 83 38 71 Z';
const BULB = 'M42.5 77 Q50 80 57.5 77 C64 82 60 89 50 89 C40 89 36 82 42.5 77 Z';

function drawVeil({ stemColor }: Drawing, ...paths: string[]): Layer {
  return drawBody(paths.join(' '), lightenColor(stemColor, 0.7));
}

const STOUT: Proportions = { profile: 'dome', radius: 36, apexY: 20, rimY: 50, stemRadius: 6.5, baseRadius: 8 };
const TALL: Proportions = { profile: 'dome', radius: 33, apexY: 12, rimY: 40, stemRadius: 4.5, baseRadius: 6 };
const THIN: Proportions = { profile: 'dome', radius: 23, apexY: 17, rimY: 36, stemRadius: 1.8, baseRadius: 2.2 };
const PAIR = [{ offsetX: 17, scale: 0.58, angle: 12 }, { offsetX: -7, angle: -4 }];
const CLUSTER = [
  { offsetX: 0, scale: 1, angle: 2 },
  { offsetX: -4, scale: 0.76, angle: -27 },
  { offsetX: 4, scale: 0.66, angle: 32 },
];

export const cappedForms = {
  convex: (drawing) => drawMushroom(drawing, STOUT),
  umbonate: (drawing) => drawMushroom(drawing, { ...TALL, profile: 'boss', radius: 37, apexY: 16, rimY: 47 }),
  bolete: (drawing) =>
    drawMushroom(drawing, { ...STOUT, apexY: 15, rimY: 47, stemRadius: 9, baseRadius: 14, hasPores: true }),
  ringed: (drawing) => [
    ...drawMushroom(drawing, { ...TALL, apexY: 15, rimY: 44, stemRadius: 5, baseRadius: 6.5 }),
    drawVeil(drawing, SKIRT),
  ],
  volvate: (drawing) => [...drawMushroom(drawing, TALL), drawVeil(drawing, SKIRT, SAC)],
  bulbous: (drawing) => [...drawMushroom(drawing, TALL), drawVeil(drawing, SKIRT, BULB)],
  grisette: (drawing) => [
    ...drawMushroom(drawing, { ...TALL, rimY: 35, stemRadius: 3.5, baseRadius: 5 }),
    drawVeil(drawing, SAC),
  ],
  parasol: (drawing) => [
    ...drawMushroom(drawing, { profile: 'cone', radius: 38, apexY: 10, rimY: 37, stemRadius: 2.8, baseRadius: 4.5 }),
    drawVeil(drawing, COLLAR),
  ],
  slender: (drawing) => placeCopies(drawMushroom(drawing, THIN), PAIR),
  bell: (drawing) => placeCopies(drawMushroom(drawing, { ...THIN, radius: 19, apexY: 13, rimY: 41 }), PAIR),
  conical: (drawing) =>
    placeCopies(drawMushroom(drawing, { ...THIN, profile: 'cone', apexY: 11, rimY: 43 }), PAIR),
  inkcap: (drawing) =>
    placeCopies(
      drawMushroom(drawing, { profile: 'cylinder', radius: 16, apexY: 11, rimY: 58, stemRadius: 3, baseRadius: 4 }),
      PAIR,
    ),
  cluster: (drawing) => placeCopies(drawMushroom(drawing, { ...THIN, stemRadius: 2.8, baseRadius: 2.8 }), CLUSTER),
} satisfies Record<string, FormRenderer>;
