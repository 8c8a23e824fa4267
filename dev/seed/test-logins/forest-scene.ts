import sharp from 'sharp';
import { MUSHROOM_DRAWINGS, repeatShape } from './mushroom-drawings.ts';

const WIDTH = 960;
const HEIGHT = 720;

const PALETTES = {
  morning: {
    sky: '#E4EDC4',
    haze: '#7FA874',
    trunk: '#4F7D58',
    moss: '#4C8347',
    ground: '#2C5636',
    leaf: '#8DBB5E',
  },
  afternoon: {
    sky: '#FFEBBE',
    haze: '#E3B066',
    trunk: '#B07B3F',
    moss: '#8A8F3C',
    ground: '#565C2A',
    leaf: '#D9A03F',
  },
  dusk: {
    sky: '#8DBDB4',
    haze: '#35666A',
    trunk: '#24494F',
    moss: '#2F6B50',
    ground: '#1B4038',
    leaf: '#63A375',
  },
};
type Palette = (typeof PALETTES)['morning'];

export interface Scene {
  mushroom: keyof typeof MUSHROOM_DRAWINGS;
  light: keyof typeof PALETTES;
}

/** Returns a repeatable value in [0, 1) that is spread evenly over consecutive indexes. */
function getScatter(index: number, step = 0.618): number {
  return ((index + 1) * step) % 1;
}

function drawBackground({ sky, haze, trunk }: Palette): string {
  const drawTrunk = (index: number) =>
    `<rect x="${getScatter(index) * WIDTH - 20}" width="${18 + index * 4}" height="${HEIGHT}" fill="${trunk}" opacity="${0.1 + index * 0.03}"/>`;
  const drawHighlight = (index: number) =>
    `<circle cx="${getScatter(index, 0.755) * WIDTH}" cy="${getScatter(index, 0.57) * 420}" r="${6 + (index % 4) * 7}" fill="${sky}" opacity="0.25"/>`;
  return `
    <linearGradient id="light" x2="0" y2="0.8">
      <stop stop-color="${sky}"/><stop offset="1" stop-color="${haze}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#light)"/>
    ${repeatShape(12, drawTrunk)}
    <path d="M60 0H220L620 560H330ZM290 0H340L780 560H690Z" fill="${sky}" opacity="0.22"/>
    ${repeatShape(16, drawHighlight)}`;
}

function drawFern(transform: string, fill: string): string {
  const drawLeafPair = (index: number) => {
    const y = -40 - index * 24;
    const length = 78 - index * 6.5;
    const drawLeaf = (x: number) => `M0 ${y}q${x / 2} -34 ${x} -26q${-x / 3} 26 ${-x} 26`;
    return `<path d="${drawLeaf(length)}${drawLeaf(-length)}"/>`;
  };
  return `<g transform="${transform}" fill="${fill}"><path d="M-4 0 0-310 4 0Z"/>${repeatShape(11, drawLeafPair)}</g>`;
}

function drawForeground({ moss, ground, leaf }: Palette): string {
  const drawTuft = (index: number) =>
    `<path transform="translate(${getScatter(index) * WIDTH} ${548 + (index % 3) * 8})" d="M-12 0q-2-22-14-36 18 10 24 28 0-28 10-44-2 22 2 42 8-16 22-20-12 12-16 30Z" fill="${index % 2 ? leaf : ground}"/>`;
  const drawLitter = (index: number) =>
    `<path transform="translate(${getScatter(index, 0.755) * WIDTH} ${600 + getScatter(index, 0.57) * 110}) rotate(${index * 47})" d="M-20 0q20-16 40 0-20 16-40 0Z" fill="${index % 3 ? moss : leaf}" opacity="0.7"/>`;
  return `
    ${repeatShape(18, drawTuft)}
    <path d="M0 548Q160 530 320 552T640 550 960 540V720H0Z" fill="${ground}"/>
    ${repeatShape(26, drawLitter)}`;
}

/** Draws three mushrooms on a forest floor and returns a JPEG. */
export function renderScene({ mushroom, light }: Scene): Promise<Buffer> {
  const palette = PALETTES[light];
  const drawing = MUSHROOM_DRAWINGS[mushroom];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      ${drawBackground(palette)}
      ${drawFern('translate(70 540) rotate(12)', palette.ground)}
      ${drawFern('translate(900 540) rotate(-14) scale(1.1)', palette.ground)}
      <path d="M0 500Q200 450 440 480T960 470V720H0Z" fill="${palette.moss}"/>
      <g transform="translate(706 528) rotate(9) scale(0.58)">${drawing}</g>
      <g transform="translate(446 540) rotate(-4) scale(1.04)">${drawing}</g>
      <g transform="translate(232 534) rotate(-11) scale(0.38)">${drawing}</g>
      ${drawForeground(palette)}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg({ quality: 95 }).toBuffer();
}
