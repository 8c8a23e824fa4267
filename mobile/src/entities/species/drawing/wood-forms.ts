import type { Drawing } from '@pinecap/contracts/species';
import { illustrationColors } from '@pinecap/mobile/shared/theme';
import {
  createBallSurface,
  createDiscSurface,
  createRange,
  type Point,
  scatterPoints,
  type Surface,
  traceDots,
  traceEllipse,
  traceRays,
} from './geometry';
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

const BARK_COLOR = darkenColor(illustrationColors.mountain, 0.52);
const GRAIN_COLOR = darkenColor(BARK_COLOR, 0.35);

const TRUNK = [
  drawBody('M12 14 Q21 9 31 14 Q29 60 35 86 Q21 91 7 86 Q14 60 12 14 Z', BARK_COLOR),
  drawBody(traceEllipse([21.5, 14], 9.5, 3), illustrationColors.mountain),
  drawLines('M17 23 V42 M23 34 V58 M17 54 Q17 70 14 80 M24 68 L26 83', GRAIN_COLOR, 1),
];

const LOG = [
  drawBody('M15 62 H86 C94 62 94 88 86 88 H15 Z', BARK_COLOR),
  drawLines('M30 82 H52 M60 78 H84 M28 73 H40', GRAIN_COLOR, 1),
  drawBody(traceEllipse([15, 75], 7, 13), illustrationColors.mountain),
  drawLines(traceEllipse([15, 75], 3, 6.5), BARK_COLOR),
];

/** A fan that spreads to the right of `origin`. */
function createFanSurface(origin: Point, radiusX: number, radiusY: number): Surface {
  const disc = createDiscSurface(origin, radiusX, radiusY);
  return (across, outward) => disc(0.5 - across * 0.46, outward);
}

function drawBracket(drawing: Drawing): Layer[] {
  const shelf = [
    drawBody('M27 44 H88 C88 58 52 62 27 66 Z', drawing.undersideColor),
    drawBody('M27 28 C60 26 89 33 89 43 C89 53 58 57 27 56 Q24 42 27 28 Z', drawing.capColor),
    drawPattern(drawing, createFanSurface([26, 42], 60, 14)),
  ];
  return [
    ...TRUNK,
    ...placeCopies(shelf, [{ offsetX: -7, offsetY: 9, scale: 0.68 }, { offsetY: -7 }]),
  ];
}

function drawOyster(drawing: Drawing): Layer[] {
  const gills: Surface = (across, outward) => [
    28 + (34 + across * 26) * outward,
    60 - 22 * outward ** 1.4,
  ];
  const shell = [
    drawBody('M27 54 Q35 48 34 37 H89 C80 54 50 58 28 64 Z', drawing.undersideColor),
    drawLines(traceRays(gills, 8, 0.15, 1), darkenColor(drawing.undersideColor, 0.3)),
    drawBody(
      'M31 38 C34 20 78 18 90 37 C91 43 82 41 76 42 C68 46 60 41 52 42 C44 44 31 44 31 38 Z',
      drawing.capColor,
    ),
    drawLines('M41 33 Q47 28 57 28', lightenColor(drawing.capColor, 0.32), 2.4),
  ];
  return [
    ...TRUNK,
    ...placeCopies(shell, [{ offsetY: -9 }, { offsetX: -5, offsetY: 14, scale: 0.72 }]),
  ];
}

function drawHoof({ capColor, undersideColor, pattern }: Drawing): Layer[] {
  return [
    ...TRUNK,
    drawBody('M27 60 H83 C82 73 44 75 27 70 Z', undersideColor),
    drawBody('M27 24 C54 22 78 40 84 60 C82 68 44 68 27 64 Q23 44 27 24 Z', capColor),
    pattern === 'zones'
      ? drawLines(
          'M27 36 Q44 39 60 35 M27 46 Q50 50 72 45 M27 56 Q54 60 79 55',
          darkenColor(capColor, 0.25),
          2,
        )
      : drawLines('M35 31 Q50 32 61 41', lightenColor(capColor, 0.32), 2.6),
  ];
}

function drawIcicles({ capColor }: Drawing): Layer[] {
  const drawRow = (y: number, left: number, right: number, count: number) => {
    const spines = createRange(left, right, count).map(
      (x, index) => `M${x - 3.6} ${y} q3.6 ${38 + (index % 3) * 7} 7.2 0`,
    );
    return drawBody(spines.join(' '), capColor);
  };
  return [
    ...TRUNK,
    drawBody('M26 38 C24 14 80 12 82 40 Q80 60 54 62 Q28 60 26 38 Z', capColor),
    drawRow(56, 40, 68, 5),
    drawRow(46, 32, 76, 7),
    drawRow(36, 30, 78, 8),
    drawRow(26, 40, 68, 5),
  ];
}

function drawCrust({ capColor, undersideColor }: Drawing): Layer[] {
  const patch =
    'M30 70 C29 63 42 64 48 65 C58 62 66 66 74 65 C86 65 85 75 81 79 C80 87 66 83 58 85 C48 87 44 83 37 84 C28 83 32 76 30 70 Z';
  const crust = [
    ...LOG,
    drawLines(patch, undersideColor, 3),
    drawPatch(patch, capColor),
    drawPatch(
      traceDots(scatterPoints(createDiscSurface([56, 75], 27, 9), 30), 1.2, 0.8),
      darkenColor(capColor, 0.25),
    ),
  ];
  return placeCopies(crust, [{ offsetX: 5, offsetY: -19, angle: -28, scale: 1.06 }]);
}

function drawDiscs({ capColor, undersideColor }: Drawing): Layer[] {
  const disc = [
    drawBody('M34 72 Q38 83 47 84 V88 H53 V84 Q62 83 66 72 Z', undersideColor),
    drawBody(traceEllipse([50, 71], 16, 8), capColor),
    drawShadow(traceEllipse([50, 72], 10, 4)),
  ];
  return [
    ...LOG,
    ...placeCopies(disc, [
      { offsetX: 2, offsetY: -24, scale: 1.15 },
      { offsetX: -20, offsetY: -20, scale: 0.75, angle: -16 },
      { offsetX: 25, offsetY: -18, scale: 0.8, angle: 14 },
      { offsetX: 0, offsetY: -8, scale: 0.6 },
    ]),
  ];
}

function drawJelly({ capColor }: Drawing): Layer[] {
  return [
    ...LOG,
    drawBody(
      'M28 66 C16 60 21 46 30 46 C25 32 40 26 46 32 C50 20 68 24 67 34 C80 30 86 44 78 50 C88 56 82 69 72 68 C60 74 40 73 28 66 Z',
      capColor,
    ),
    drawLines(
      'M30 46 Q42 46 40 58 Q42 64 48 64 M46 32 Q54 40 48 48 M67 34 Q58 42 62 50 Q62 58 55 58 M78 50 Q68 52 70 61',
      darkenColor(capColor, 0.3),
      1.5,
    ),
    drawLines(
      'M33 40 Q35 34 40 35 M53 31 Q57 28 61 31 M27 56 Q27 52 31 52 M71 39 Q75 39 76 43',
      lightenColor(capColor, 0.45),
      2,
    ),
  ];
}

function drawEar({ capColor, undersideColor }: Drawing): Layer[] {
  return [
    drawBody(
      'M44 87 C22 78 16 48 28 30 C40 12 74 14 79 36 C83 54 66 60 64 72 C62 86 52 89 44 87 Z',
      capColor,
    ),
    drawPatch(
      'M46 78 C30 70 27 48 35 36 C44 23 67 24 70 38 C72 50 58 56 56 68 Q54 80 46 78 Z',
      darkenColor(undersideColor, 0.15),
    ),
    drawLines(
      'M47 72 Q38 56 46 42 Q52 34 61 37 M44 56 Q50 48 58 48',
      darkenColor(capColor, 0.15),
      1.8,
    ),
    drawLines('M27 42 Q31 28 42 23', lightenColor(capColor, 0.32), 2),
  ];
}

function drawCushion(drawing: Drawing): Layer[] {
  const cushion = [
    drawBody('M28 82 C18 46 82 46 72 82 Q50 91 28 82 Z', drawing.capColor),
    drawPattern(drawing, createBallSurface([50, 73], 21, 16)),
  ];
  return [
    ...LOG,
    ...placeCopies(cushion, [
      { offsetX: -3, offsetY: -19 },
      { offsetX: 23, offsetY: -13, scale: 0.55 },
    ]),
  ];
}

export const woodForms = {
  bracket: drawBracket,
  oyster: drawOyster,
  hoof: drawHoof,
  icicles: drawIcicles,
  crust: drawCrust,
  discs: drawDiscs,
  jelly: drawJelly,
  ear: drawEar,
  cushion: drawCushion,
} satisfies Record<string, FormRenderer>;
