import type { Drawing } from '@pinecap/contracts/species';
import { createBallSurface, scatterPoints, traceDots, traceEllipse } from './geometry';
import {
  darkenColor,
  drawBody,
  drawLines,
  drawPatch,
  drawShadow,
  drawTubes,
  type FormRenderer,
  type Layer,
  lightenColor,
  placeCopies,
} from './layers';
import { drawPattern } from './patterns';

function drawBall(drawing: Drawing): Layer[] {
  return [
    drawBody('M50 28 C92 28 94 88 50 88 C6 88 8 28 50 28 Z', drawing.capColor),
    drawShadow('M78 45 C88 64 78 88 50 88 Q34 88 26 79 C52 88 78 74 78 45 Z'),
    drawPattern(drawing, createBallSurface([50, 58], 30, 28)),
  ];
}

function drawPestle(drawing: Drawing): Layer[] {
  const pestle = [
    drawBody(
      'M50 20 C80 20 82 50 66 60 Q60 68 62 84 Q50 91 38 84 Q40 68 34 60 C18 50 20 20 50 20 Z',
      drawing.capColor,
    ),
    drawShadow('M74 36 Q78 52 66 60 Q60 68 62 84 Q58 87 53 87 Q52 68 58 59 Q72 51 74 36 Z'),
    drawPattern(drawing, createBallSurface([50, 42], 25, 20)),
  ];
  return placeCopies(pestle, [{ offsetX: 21, scale: 0.55, angle: 10 }, { offsetX: -8 }]);
}

function drawTruffle({ capColor, undersideColor, pattern }: Drawing): Layer[] {
  const warts = scatterPoints(createBallSurface([42, 58], 27, 26), pattern === 'warts' ? 40 : 6);
  return [
    drawBody(
      'M16 66 C8 48 22 32 36 32 C48 24 68 34 69 48 C78 66 62 87 44 86 C30 88 18 80 16 66 Z',
      capColor,
    ),
    drawPatch(traceDots(warts, 1.8, 1.4), lightenColor(capColor, 0.2)),
    drawBody(traceEllipse([68, 71], 20, 17), capColor),
    drawPatch(traceEllipse([68, 71], 17, 14), undersideColor),
    drawLines(
      'M55 68 q5 -6 9 0 t9 -2 t8 2 M56 76 q5 4 8 -1 t8 1 t8 -2 M63 61 q4 4 9 0 M64 82 q3 -4 8 -1',
      lightenColor(undersideColor, 0.7),
      1,
    ),
  ];
}

function drawEarthstar({ capColor, undersideColor }: Drawing): Layer[] {
  return [
    drawBody(
      'M38 60 Q26 54 14 58 Q22 62 26 68 Q14 72 9 83 Q24 78 35 79 Q36 86 42 91 Q48 83 56 80 Q68 82 80 88 Q78 78 74 72 Q82 66 91 65 Q78 55 62 60 Z',
      undersideColor,
    ),
    drawShadow(traceEllipse([50, 68], 22, 8)),
    drawBody('M50 27 Q53 33 58 35 C78 44 72 71 50 71 C28 71 22 44 42 35 Q47 33 50 27 Z', capColor),
    drawPatch(traceEllipse([50, 33], 2.6, 1.8), darkenColor(capColor, 0.7)),
    drawLines('M36 52 Q36 45 42 41', lightenColor(capColor, 0.32), 2.6),
  ];
}

function drawCup({ capColor, undersideColor }: Drawing): Layer[] {
  const cup = [
    drawBody('M18 52 C20 76 36 82 44 84 Q50 91 56 84 C64 82 80 76 82 52 Z', undersideColor),
    drawBody(
      'M18 52 C16 40 36 36 48 38 C62 34 84 40 82 52 C80 64 62 66 50 65 C36 68 20 62 18 52 Z',
      capColor,
    ),
    drawShadow('M28 57 C36 48 64 47 73 56 Q64 64 50 63 Q36 65 28 57 Z'),
    drawLines('M25 49 Q29 43 39 43', lightenColor(capColor, 0.32), 2.2),
  ];
  return placeCopies(cup, [
    { offsetX: -4, offsetY: -2, angle: -5 },
    { offsetX: 25, offsetY: 2, scale: 0.45, angle: 10 },
  ]);
}

function drawNest({ capColor, undersideColor }: Drawing): Layer[] {
  return [
    drawBody('M21 42 Q30 66 38 85 Q50 91 62 85 Q70 66 79 42 Z', capColor),
    drawLines('M34 60 L42 82 M50 62 V84 M66 60 L58 82', darkenColor(capColor, 0.25)),
    drawBody(traceEllipse([50, 42], 29, 16), lightenColor(capColor, 0.35)),
    drawPatch(traceEllipse([50, 43], 25, 13), darkenColor(capColor, 0.35)),
    drawBody(
      traceDots(
        [
          [44, 39],
          [58, 40],
          [37, 46],
          [50, 49],
          [63, 47],
        ],
        6,
        4,
      ),
      undersideColor,
    ),
  ];
}

function drawCage({ capColor, undersideColor }: Drawing): Layer[] {
  const lattice = `${traceEllipse([50, 49], 26, 30)} M41 35 L58 34 L65 50 L56 64 L42 64 L35 50 Z M41 35 L36 24 M58 34 L63 23 M65 50 H76 M35 50 H24 M56 64 L60 76 M42 64 L38 76`;
  return [
    drawShadow(traceEllipse([50, 49], 26, 30)),
    ...drawTubes(lattice, capColor, 6),
    drawBody('M28 70 L38 76 L46 71 L55 77 L63 71 L72 70 C72 94 28 94 28 70 Z', undersideColor),
  ];
}

function drawRosette({ capColor, undersideColor }: Drawing): Layer[] {
  const frond = [
    drawBody('M47 87 Q44 66 31 50 H69 Q56 66 53 87 Z', undersideColor),
    drawBody(
      'M29 49 C26 39 38 35 43 37 C48 32 57 34 60 37 C70 35 75 45 70 51 C62 59 38 59 29 49 Z',
      capColor,
    ),
    drawLines('M36 46 Q50 39 64 46', lightenColor(capColor, 0.35), 1.8),
  ];
  return placeCopies(frond, [
    { scale: 1.15, angle: -14 },
    { scale: 1.05, angle: 20 },
    { scale: 0.8, angle: -46 },
    { scale: 0.78, angle: 50 },
    { scale: 0.8, angle: 0 },
    { scale: 0.52, angle: -32 },
    { scale: 0.5, angle: 34 },
  ]);
}

export const roundForms = {
  ball: drawBall,
  pestle: drawPestle,
  truffle: drawTruffle,
  earthstar: drawEarthstar,
  cup: drawCup,
  nest: drawNest,
  cage: drawCage,
  rosette: drawRosette,
} satisfies Record<string, FormRenderer>;
