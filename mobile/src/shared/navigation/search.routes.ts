import type { Point } from '@pinecap/contracts/common';

export type SearchRoutes = {
  Search: { mapCenter: Point };
};
