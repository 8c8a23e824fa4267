import type { Find } from '@pinecap/contracts/finds';
import type { FindRow } from './finds.repository.ts';

export function mapFind(row: FindRow): Find {
  const photoUrl = `/finds/${row.id}/photos/${row.photoId}`;
  return {
    ...row,
    photoUrl,
    thumbnailUrl: `${photoUrl}?size=thumbnail`,
    createdAt: row.createdAt.toISOString(),
  };
}
