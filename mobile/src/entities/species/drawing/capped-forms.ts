import type { Drawing } from '@pinecap/contracts/species';
import { drawMushroom, type Proportions } from './capped-mushroom';
import { drawBody, type FormRenderer, type Layer, lightenColor, placeCopies } from './layers';

const SKIRT = 'M45 53 Q50 54.5 55 53 Q56 58 59.5 61 Q55 64 50 62.5 Q45 64 40.5 61 Q44 58 45 53 Z';
const COLLAR = 'M44.5 51 Q50 53 55.5 51 Q57 53.5 55.5 55 Q50 57 44.5 55 Q43 53.5 44.5 51 Z';
const SAC =
  'M38 71 Q43 73 46 78 Q49 73 53 72 Q55 76 57 77 Q59 72 62.5 71 C65 83 60 89 50 89 C40 89 35 83 38 71 Z';
const BULB = 'M42.5 77 Q50 80 57.5 77 C64 82 60 89 50 89 C40 89 36 82 42.5 77 Z';

function drawVeil({ stemColor }: Drawing, ...paths: string[]): Layer {
  return drawBody(paths.join(' '), lightenColor(stemColor, 0.7));
}

const STOUT: Proportions = {
  profile: 'dome',
  radius: 36,
  apexY: 20,
  rimY: 50,
  stemRadius: 6.5,
  baseRadius: 8,
};
const TALL: Proportions = {
  profile: 'dome',
  radius: 33,
  apexY: 12,
  rimY: 40,
  stemRadius: 4.5,
  baseRadius: 6,
};
const THIN: Proportions = {
  profile: 'dome',
  radius: 23,
  apexY: 17,
  rimY: 36,
  stemRadius: 1.8,
  baseRadius: 2.2,
};
const TUFTED: Proportions = { ...THIN, stemRadius: 2.8, baseRadius: 2.8 };
const PAIR = [
  { offsetX: 17, scale: 0.58, angle: 12 },
  { offsetX: -7, angle: -4 },
];
const CLUSTER = [
  { offsetX: 0, scale: 1, angle: 2 },
  { offsetX: -4, scale: 0.76, angle: -27 },
  { offsetX: 4, scale: 0.66, angle: 32 },
];

export const cappedForms = {
  convex: (drawing) => drawMushroom(drawing, STOUT),
  umbonate: (drawing) =>
    drawMushroom(drawing, { ...TALL, profile: 'boss', radius: 37, apexY: 22, rimY: 47 }),
  bolete: (drawing) =>
    drawMushroom(drawing, {
      ...STOUT,
      apexY: 15,
      rimY: 47,
      stemRadius: 9,
      baseRadius: 14,
      hasPores: true,
    }),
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
    ...drawMushroom(drawing, {
      profile: 'cone',
      radius: 38,
      apexY: 10,
      rimY: 37,
      stemRadius: 2.8,
      baseRadius: 4.5,
    }),
    drawVeil(drawing, COLLAR),
  ],
  slender: (drawing) => placeCopies(drawMushroom(drawing, THIN), PAIR),
  bell: (drawing) =>
    placeCopies(drawMushroom(drawing, { ...THIN, radius: 19, apexY: 13, rimY: 41 }), PAIR),
  conical: (drawing) =>
    placeCopies(drawMushroom(drawing, { ...THIN, profile: 'cone', apexY: 11, rimY: 43 }), PAIR),
  inkcap: (drawing) =>
    placeCopies(
      drawMushroom(drawing, {
        profile: 'cylinder',
        radius: 16,
        apexY: 11,
        rimY: 58,
        stemRadius: 3,
        baseRadius: 4,
      }),
      PAIR,
    ),
  cluster: (drawing) => placeCopies(drawMushroom(drawing, TUFTED), CLUSTER),
  ringedCluster: (drawing) =>
    placeCopies([...drawMushroom(drawing, TUFTED), drawVeil(drawing, COLLAR)], CLUSTER),
} satisfies Record<string, FormRenderer>;
