import type { Drawing } from '@pinecap/contracts/species';
import { illustrationColors } from '@pinecap/mobile/shared/theme';
import { cappedForms } from './capped-forms';
import { funnelForms } from './funnel-forms';
import { CENTER_X, GROUND_Y, traceEllipse } from './geometry';
import { drawPatch, drawShadow, type FormRenderer, type Layer } from './layers';
import { roundForms } from './round-forms';
import { uprightForms } from './upright-forms';
import { woodForms } from './wood-forms';

const FORM_RENDERERS: Record<Drawing['form'], FormRenderer> = {
  ...cappedForms,
  ...funnelForms,
  ...roundForms,
  ...uprightForms,
  ...woodForms,
};

const GRASS =
  'M22 88 Q21 82 16 78 Q22 80 24 85 Q24 78 27 74 Q27 81 27 88 Z ' +
  'M74 88 Q74 83 72 79 Q76 81 77 85 Q79 81 84 80 Q80 84 79 88 Z';

export function drawSpecies(drawing: Drawing): Layer[] {
  // A newer server can send a form that this version of the app lacks.
  const drawForm = FORM_RENDERERS[drawing.form] ?? cappedForms.convex;
  return [
    drawShadow(traceEllipse([CENTER_X, GROUND_Y + 1], 36, 4.5)),
    drawPatch(GRASS, illustrationColors.pineFar),
    ...drawForm(drawing),
  ];
}
