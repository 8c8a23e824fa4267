import type { Drawing } from '@pinecap/contracts/species';
import { CENTER_X, createRange, type Point, traceDots } from './geometry';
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

const EGG = 'M35 70 L43 75 L50 70 L57 75 L65 70 C70 94 30 94 35 70 Z';
const TRIO = [
  { offsetX: -12, scale: 0.75, angle: -14 },
  { offsetX: 13, scale: 0.62, angle: 16 },
  { angle: 1 },
];

function drawFurrowedStem(color: string): Layer[] {
  return [
    drawBody('M41 52 Q43 72 37 85 Q50 91 63 85 Q57 72 59 52 Z', color),
    drawShadow('M53 52 Q53 74 56 87.5 L63 85 Q57 72 59 52 Z'),
    drawLines('M46 68 Q46 78 44 85 M51 72 V86', darkenColor(color, 0.25)),
  ];
}

function drawMorel({ capColor, stemColor }: Drawing): Layer[] {
  const pitRows = [
    { y: 20, halfWidth: 3.6, count: 2 },
    { y: 29, halfWidth: 8, count: 3 },
    { y: 38.5, halfWidth: 12, count: 4 },
    { y: 48, halfWidth: 15, count: 5 },
    { y: 57, halfWidth: 11.4, count: 4 },
  ];
  const pits = pitRows.flatMap(({ y, halfWidth, count }) =>
    createRange(-halfWidth, halfWidth, count).map((x, index): Point => [
      CENTER_X + x,
      y + (index % 2),
    ]),
  );
  return [
    ...drawFurrowedStem(stemColor),
    drawBody(
      'M50 11 C62 11 72 38 70 52 C69 68 31 68 30 52 C28 38 38 11 50 11 Z',
      lightenColor(capColor, 0.15),
    ),
    drawPatch(traceDots(pits, 2.8, 4), darkenColor(capColor, 0.5)),
  ];
}

function drawBrain({ capColor, stemColor }: Drawing): Layer[] {
  const folds =
    'M28 46 q2 -9 9 -5 t8 -5 t9 -5 M30 55 q7 3 10 -3 t9 -3 t8 -8 t10 -2 M50 58 q6 0 8 -5 t8 -3 t7 1 M36 32 q3 -6 9 -5 M60 28 q5 0 6 5';
  return [
    ...drawFurrowedStem(stemColor),
    drawBody(
      'M26 60 C16 56 18 42 25 38 C22 26 34 20 41 22 C46 14 60 16 63 22 C74 22 78 32 76 38 C85 44 82 58 73 60 C68 68 56 64 50 64 C42 68 30 67 26 60 Z',
      capColor,
    ),
    drawLines(folds, lightenColor(capColor, 0.28), 2.6),
  ];
}

function drawSaddle({ capColor, stemColor }: Drawing): Layer[] {
  return [
    ...drawFurrowedStem(stemColor),
    drawBody(
      'M50 30 C44 24 34 12 27 20 C22 30 20 50 30 57 C38 61 45 54 50 52 C56 56 66 62 73 54 C80 44 78 26 72 18 C64 12 56 26 50 30 Z',
      capColor,
    ),
    drawShadow('M50 30 Q54 42 50 52 C56 56 66 62 73 54 Q60 50 50 30 Z'),
    drawLines('M31 26 Q27 38 31 48 M69 25 Q66 32 68 40', lightenColor(capColor, 0.3), 2.2),
  ];
}

function drawStinkhorn({ capColor, undersideColor, stemColor }: Drawing): Layer[] {
  return [
    drawBody('M45 32 Q42 56 43 80 H57 Q58 56 55 32 Z', stemColor),
    drawShadow(
      traceDots(
        [
          [48, 46],
          [53, 51],
          [47, 56],
          [52, 62],
          [47, 67],
        ],
        1,
        1.5,
      ),
    ),
    drawBody('M50 11 C57 11 61 28 61 37 Q50 42 39 37 C39 28 43 11 50 11 Z', capColor),
    drawPatch(
      traceDots(
        [
          [50, 19],
          [46.5, 26],
          [53.5, 26],
          [44, 33],
          [50, 34],
          [56, 33],
        ],
        2,
        2.6,
      ),
      darkenColor(capColor, 0.35),
    ),
    drawBody(EGG, undersideColor),
  ];
}

function drawTentacles({ capColor, undersideColor }: Drawing): Layer[] {
  const arm = [
    drawBody('M45 80 C40 56 42 32 58 18 C52 38 56 58 55 80 Z', capColor),
    drawPatch(
      traceDots(
        [
          [50, 36],
          [48, 46],
          [49, 57],
        ],
        1.7,
        2.6,
      ),
      darkenColor(capColor, 0.85),
    ),
  ];
  return [
    ...placeCopies(arm, [
      { angle: -42, scale: 0.85, offsetY: -4 },
      { angle: 34, scale: 0.82, offsetY: -4 },
      { angle: -18 },
      { angle: 9 },
    ]),
    drawBody(EGG, undersideColor),
  ];
}

function drawCoral({ capColor, undersideColor }: Drawing): Layer[] {
  const branches =
    'M48 85 Q46 68 32 62 Q22 56 20 44 M32 62 Q33 48 29 32 M32 48 Q38 42 39 26 M50 85 V50 Q47 36 49 20 ' +
    'M50 52 Q59 42 60 24 M52 85 Q54 68 67 62 Q78 56 80 44 M67 62 Q65 48 71 31 M50 72 Q42 62 41 52 M54 70 Q60 60 59 52';
  const tips: Point[] = [
    [20, 44],
    [29, 32],
    [39, 26],
    [49, 20],
    [60, 24],
    [71, 31],
    [80, 44],
    [41, 52],
    [59, 52],
  ];
  return [...drawTubes(branches, capColor, 5.5), drawPatch(traceDots(tips, 2.7), undersideColor)];
}

function drawClubs({ capColor }: Drawing): Layer[] {
  const club = [
    drawBody('M47.5 87 C48 62 41 40 43 26 C44 14 57 14 57.5 26 C59 40 52 62 52.5 87 Z', capColor),
    drawLines('M47.5 25 Q46.5 32 47.5 40', lightenColor(capColor, 0.32), 2),
  ];
  return placeCopies(club, TRIO);
}

function drawPins({ capColor, stemColor }: Drawing): Layer[] {
  const pin = [
    ...drawTubes('M50 86 Q47 62 50 38', stemColor, 4.5),
    drawBody('M38 36 C34 16 66 16 62 36 Q60 43 50 41 Q40 43 38 36 Z', capColor),
    drawLines('M42.5 31 Q43 27 47 25.5', lightenColor(capColor, 0.35), 2),
  ];
  return placeCopies(pin, TRIO);
}

export const uprightForms = {
  morel: drawMorel,
  brain: drawBrain,
  saddle: drawSaddle,
  stinkhorn: drawStinkhorn,
  tentacles: drawTentacles,
  coral: drawCoral,
  club: drawClubs,
  pin: drawPins,
} satisfies Record<string, FormRenderer>;
