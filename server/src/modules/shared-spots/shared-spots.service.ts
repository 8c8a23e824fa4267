import { idSchema, type Page, type PageQuery } from '@pinecap/contracts/common';
import type { SharedSpot, WallQuery } from '@pinecap/contracts/friends';
import { z } from 'zod';
import type { Database } from '../../database/connection.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import { createPage, decodeCursor, getTimeCursor, timeCursorSchema } from '../../lib/pagination.ts';
import { areFriends } from '../friends/index.ts';
import * as repository from './shared-spots.repository.ts';

const distanceCursorSchema = z.object({ chordLength: z.number(), id: idSchema });

export class SharedSpotsService {
  constructor(private readonly database: Database) {}

  async getSharedSpot(viewerId: string, spotId: string): Promise<SharedSpot> {
    const row = await repository.findSharedSpot(this.database, viewerId, spotId);
    return mapSharedSpot(requireFound(row, 'spot'));
  }

  listAllFriendSpots(viewerId: string, query: PageQuery): Promise<Page<SharedSpot>> {
    return getNewestPage(repository.selectFriendSpots(this.database, viewerId), query);
  }

  async listFriendSpots(
    viewerId: string,
    friendId: string,
    query: PageQuery,
  ): Promise<Page<SharedSpot>> {
    if (!(await areFriends(this.database, viewerId, friendId)))
      throw new ApiError('not_found', 'friend not found');
    return getNewestPage(repository.selectFriendSpots(this.database, viewerId, friendId), query);
  }

  async listWallSpots(viewerId: string, query: WallQuery): Promise<Page<SharedSpot>> {
    const { lat, lon, cursor, limit } = query;
    if (lat === undefined || lon === undefined)
      return getNewestPage(repository.selectWallSpots(this.database, viewerId), query);
    const rows = await repository.listNearestWallSpots(
      this.database,
      viewerId,
      { lat, lon },
      decodeCursor(cursor, distanceCursorSchema),
      limit + 1,
    );
    const page = createPage(rows, limit, ({ chordLength, id }) => ({ chordLength, id }));
    return { ...page, items: page.items.map(mapSharedSpot) };
  }
}

async function getNewestPage(spots: repository.SharedSpotsQuery, { cursor, limit }: PageQuery) {
  const timeCursor = decodeCursor(cursor, timeCursorSchema);
  const rows = await repository.listNewestSpots(spots, timeCursor, limit + 1);
  return createPage(rows.map(mapSharedSpot), limit, getTimeCursor);
}

function mapSharedSpot(row: repository.SharedSpotRow): SharedSpot {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
