import type { Point } from '@pinecap/contracts/common';

/** The note is left out, because owners write it for themselves. The link needs no app of ours. */
export function buildShareMessage({ name, lat, lon }: Point & { name: string }): string {
  const coordinates = [lat.toFixed(5), lon.toFixed(5)];
  return [
    name,
    coordinates.join(', '),
    `https://www.google.com/maps/search/?api=1&query=${coordinates.join(',')}`,
  ].join('\n');
}
