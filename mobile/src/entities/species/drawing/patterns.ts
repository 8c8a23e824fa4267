import type { Drawing } from '@pinecap/contracts/species';
import {
  createRange,
  scatterPoints,
  type Surface,
  traceDots,
  traceLine,
  traceRays,
} from './geometry';
import {
  darkenColor,
  drawBody,
  drawLines,
  drawPatch,
  getContrastingColor,
  type Layer,
  lightenColor,
} from './layers';

export function drawPattern({ pattern, capColor }: Drawing, surface: Surface): Layer {
  switch (pattern) {
    case 'warts': {
      const warts = traceDots(scatterPoints(surface, 13), 2.3, 1.7);
      return { ...drawBody(warts, lightenColor(capColor, 0.85)), strokeWidth: 0.4 };
    }
    case 'scales': {
      const scales = scatterPoints(surface, 20).map(
        ([x, y]) => `M${x - 2.4} ${y - 1} q2.4 -1.2 4.8 0 q-2.4 4.4 -4.8 0 Z`,
      );
      return drawPatch(scales.join(' '), darkenColor(capColor, 0.45));
    }
    case 'zones': {
      const rings = [0.48, 0.78].map((outward) => traceRing(surface, outward));
      return drawLines(rings.join(' '), getContrastingColor(capColor), 1.9);
    }
    case 'streaks':
      return drawLines(traceRays(surface, 9, 0.3, 0.93), darkenColor(capColor, 0.28));
    default: {
      const highlight = createRange(0.4, 0.72, 6).map((outward) => surface(-0.7, outward));
      return drawLines(traceLine(highlight), lightenColor(capColor, 0.32), 2.6);
    }
  }
}

function traceRing(surface: Surface, outward: number): string {
  return traceLine(createRange(-1, 1, 41).map((across) => surface(across, outward)));
}
