import type { Position } from '../geometry/mercator.ts';

export type LabelKind =
  'city' | 'town' | 'village' | 'hamlet' | 'mountain' | 'pass' | 'lake' | 'spring';

/** A name on the map. Its position is in world units. */
export interface MapLabel extends Position {
  kind: LabelKind;
  name: string;
  elevationMeters: number | null;
  /** Of two labels that overlap, the one with the higher priority is drawn. */
  priority: number;
  minZoom: number;
}
