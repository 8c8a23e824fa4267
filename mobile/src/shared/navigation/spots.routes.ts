import type { Point } from '@pinecap/contracts/common';

/** Where the map moves to, and which card it opens there. */
export interface MapTarget {
  point: Point;
  zoom: number;
  /** The title of the point card. */
  name?: string;
  /** Opens the card of this own or shared spot in place of the point card. */
  spotId?: string;
}

export type SpotsRoutes = {
  /** Edits `spotId`, or creates a spot at `point`, or at the GPS position with neither. */
  SpotEdit: { spotId?: string; point?: Point; name?: string } | undefined;
  SpotDetail: { spotId: string };
  SpotImport: undefined;
  Go: { name: string; point: Point };
};
