import type { Point } from '@pinecap/contracts/common';
import type { Visibility } from '@pinecap/contracts/finds';
import { SAMPLE_AREA_CENTER } from '../sample-area.ts';
import type { Scene } from './forest-scene.ts';

interface SampleSpot extends Point {
  name: string;
  note: string;
  sharedFriends?: boolean;
  onWall?: boolean;
  ageHours: number;
}

interface SampleFind extends Point {
  species: string;
  visibility: Visibility;
  scene: Scene;
  ageHours: number;
}

export interface TestLogin {
  id: string;
  name: string;
  friendCode: string;
  friendNames: string[];
  spots: SampleSpot[];
  finds: SampleFind[];
}

function offsetCenter(northDegrees: number, eastDegrees: number): Point {
  return { lat: SAMPLE_AREA_CENTER.lat + northDegrees, lon: SAMPLE_AREA_CENTER.lon + eastDegrees };
}

export const TEST_LOGINS: TestLogin[] = [
  {
    id: '7e570000-0000-4000-8000-000000000001',
    name: 'Ana',
    friendCode: 'K7M4QX2P',
    friendNames: ['Marc', 'Júlia'],
    spots: [
      {
        name: 'Pine ridge',
        note: 'Milk caps under the young pines, ten days after rain.',
        ...offsetCenter(0.004, 0.006),
        ageHours: 30,
      },
      {
        name: 'Mossy bank',
        note: 'Cross the stream at the fallen trunk.',
        ...offsetCenter(-0.005, 0.002),
        sharedFriends: true,
        ageHours: 200,
      },
      { name: 'Old charcoal track', note: '', ...offsetCenter(0.011, -0.003), ageHours: 900 },
    ],
    finds: [
      {
        species: 'Chanterelle',
        visibility: 'friends',
        scene: { mushroom: 'chanterelle', light: 'morning' },
        ...offsetCenter(-0.005, 0.002),
        ageHours: 52,
      },
      {
        species: 'Saffron milk cap',
        visibility: 'private',
        scene: { mushroom: 'milkCap', light: 'dusk' },
        ...offsetCenter(0.004, 0.006),
        ageHours: 120,
      },
    ],
  },
  {
    id: '7e570000-0000-4000-8000-000000000002',
    name: 'Marc',
    friendCode: 'R3HD9TWA',
    friendNames: ['Ana', 'Júlia'],
    spots: [
      {
        name: 'Coll d’Ordino',
        note: 'Park at the pass and follow the edge of the meadow north.',
        ...offsetCenter(0, 0.027),
        sharedFriends: true,
        onWall: true,
        ageHours: 70,
      },
      {
        name: 'Above the spring',
        note: 'Steep, and slippery when wet.',
        ...offsetCenter(0.007, 0.001),
        sharedFriends: true,
        ageHours: 340,
      },
      { name: 'Grandfather’s slope', note: '', ...offsetCenter(0.02, 0.012), ageHours: 2000 },
    ],
    finds: [
      {
        species: 'Saffron milk cap',
        visibility: 'friends',
        scene: { mushroom: 'milkCap', light: 'morning' },
        ...offsetCenter(0.007, 0.001),
        ageHours: 2,
      },
      {
        species: 'Parasol',
        visibility: 'public',
        scene: { mushroom: 'parasol', light: 'dusk' },
        ...offsetCenter(0.001, 0.026),
        ageHours: 75,
      },
    ],
  },
  {
    id: '7e570000-0000-4000-8000-000000000003',
    name: 'Júlia',
    friendCode: 'F6YC2NE8',
    friendNames: ['Ana', 'Marc'],
    spots: [
      {
        name: 'Birch hollow',
        note: 'An easy walk with children. Please leave the small ones.',
        ...offsetCenter(-0.018, -0.006),
        sharedFriends: true,
        onWall: true,
        ageHours: 150,
      },
    ],
    finds: [
      {
        species: 'Penny bun',
        visibility: 'public',
        scene: { mushroom: 'pennyBun', light: 'afternoon' },
        ...offsetCenter(-0.018, -0.006),
        ageHours: 26,
      },
    ],
  },
  {
    id: '7e570000-0000-4000-8000-000000000004',
    name: 'Pere',
    friendCode: 'V5JA7KD3',
    friendNames: [],
    spots: [
      {
        name: 'Segudet woods',
        note: 'Start from the last houses and keep left of the river.',
        ...offsetCenter(0.009, -0.005),
        onWall: true,
        ageHours: 400,
      },
      {
        name: 'Fox den',
        note: '',
        ...offsetCenter(0.025, -0.015),
        sharedFriends: true,
        ageHours: 600,
      },
    ],
    finds: [
      {
        species: 'Fly agaric',
        visibility: 'public',
        scene: { mushroom: 'flyAgaric', light: 'dusk' },
        ...offsetCenter(0.012, -0.004),
        ageHours: 44,
      },
    ],
  },
];
