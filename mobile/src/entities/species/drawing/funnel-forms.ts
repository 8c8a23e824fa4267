import type { Drawing } from '@pinecap/contracts/species';
import { CENTER_X, createDiscSurface, createRange, type Point, traceEllipse } from './geometry';
import {
  darkenColor,
  drawBody,
  drawLines,
  drawPatch,
  drawShadow,
  type FormRenderer,
  type Layer,
  lightenColor,
  placeCopies,
} from './layers';
import { drawPattern } from './patterns';

interface Proportions {
  radius: number;
  rimY: number;
  /** Where the underside meets the stem. */
  neckY: number;
  stemRadius: number;
}

function drawStem(color: string, { neckY, stemRadius }: Proportions): Layer[] {
  const traceFrom = (left: number) =>
    `M${left} ${neckY - 4} V84 Q${left} 88 ${CENTER_X + 2} 88 Q${CENTER_X + stemRadius} 88 ` +
    `${CENTER_X + stemRadius} 84 V${neckY - 4} Z`;
  return [drawBody(traceFrom(CENTER_X - stemRadius), color), drawShadow(traceFrom(CENTER_X + 2))];
}

function drawGills(color: string, { radius, rimY, neckY, stemRadius }: Proportions): Layer[] {
  const formatRim = (share: number) => `${CENTER_X + share * (radius - 1)} ${rimY + 3}`;
  const formatControl = (share: number) =>
    `${CENTER_X + share * radius * 0.36} ${rimY + (neckY - rimY) * 0.68}`;
  const formatNeck = (share: number) => `${CENTER_X + share * stemRadius} ${neckY}`;
  const traceGill = (share: number) =>
    `M${formatRim(share)} Q${formatControl(share)} ${formatNeck(share)}`;
  const outline = `${traceGill(-1)} Q${CENTER_X} ${neckY + 3} ${formatNeck(1)} Q${formatControl(1)} ${formatRim(1)} Z`;
  return [
    drawBody(outline, color),
    drawLines(createRange(-0.8, 0.8, 9).map(traceGill).join(' '), darkenColor(color, 0.3)),
  ];
}

function drawTop(drawing: Drawing, { radius, rimY }: Proportions): Layer[] {
  const { capColor, pattern } = drawing;
  const center: Point = [CENTER_X, rimY];
  const depth = radius * 0.36;
  const highlight = `M${CENTER_X - radius * 0.78} ${rimY - 1} q4 ${-depth * 0.5} ${radius * 0.5} ${-depth * 0.62}`;
  return [
    drawBody(traceEllipse(center, radius, depth), capColor),
    drawPatch(traceEllipse(center, radius * 0.26, depth * 0.24), darkenColor(capColor, 0.22)),
    pattern === 'plain'
      ? drawLines(highlight, lightenColor(capColor, 0.32), 2.4)
      : drawPattern(drawing, createDiscSurface(center, radius, depth)),
  ];
}

/** A cap with a sunken centre, seen from slightly above. */
function drawFunnel(drawing: Drawing, proportions: Proportions): Layer[] {
  return [
    ...drawStem(drawing.stemColor, proportions),
    ...drawGills(drawing.undersideColor, proportions),
    ...drawTop(drawing, proportions),
  ];
}

function drawToothed(drawing: Drawing): Layer[] {
  const proportions = { radius: 36, rimY: 36, neckY: 56, stemRadius: 7.5 };
  const rim = createDiscSurface([CENTER_X, 36], 34, 12);
  const traceSpines = (limit: number, count: number, length: number) =>
    createRange(-limit, limit, count)
      .map((across) => rim(Math.asin(across) / Math.PI, 1))
      .map(([x, y]) => `M${x - 2.6} ${y - 2} q2.6 ${length * 2} 5.2 0 Z`)
      .join(' ');
  return [
    ...drawStem(drawing.stemColor, proportions),
    drawBody(traceSpines(0.66, 10, 15), darkenColor(drawing.undersideColor, 0.1)),
    drawBody(traceSpines(0.95, 15, 10), drawing.undersideColor),
    ...drawTop(drawing, proportions),
  ];
}

function drawTrumpet({ capColor, undersideColor, stemColor }: Drawing): Layer[] {
  const ridges =
    'M29 36 Q43 48 46 66 M38 38 Q46 50 48 62 M50 40 V68 M62 38 Q54 50 52 62 M71 36 Q57 48 54 66';
  const trumpet = [
    drawBody('M43 58 Q46 74 45 85 Q50 90 55 85 Q54 74 57 58 Z', stemColor),
    drawBody('M20 31 Q41 46 44 68 Q50 72 56 68 Q59 46 80 31 Z', undersideColor),
    drawLines(ridges, darkenColor(undersideColor, 0.28), 1),
    drawBody(
      'M19 29 C17 21 28 19 34 19 C40 13 50 17 55 17 C64 13 71 19 74 21 C84 22 84 32 76 35 C71 42 62 38 56 40 C48 44 42 39 36 38 C28 40 21 35 19 29 Z',
      capColor,
    ),
    drawPatch('M38 27 Q50 21 63 27 Q51 36 38 27 Z', darkenColor(capColor, 0.3)),
    drawLines('M25 28 Q27 24 35 23.5', lightenColor(capColor, 0.32), 2.2),
  ];
  return placeCopies(trumpet, [
    { offsetX: 18, scale: 0.5, angle: 14 },
    { offsetX: -6, angle: -3 },
  ]);
}

export const funnelForms = {
  depressed: (drawing) => drawFunnel(drawing, { radius: 38, rimY: 36, neckY: 61, stemRadius: 8 }),
  funnel: (drawing) => drawFunnel(drawing, { radius: 36, rimY: 28, neckY: 64, stemRadius: 5.5 }),
  toothed: drawToothed,
  trumpet: drawTrumpet,
} satisfies Record<string, FormRenderer>;
