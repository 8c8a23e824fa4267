import type { Page, PageQuery } from '@pinecap/contracts/common';
import type { Find, NearbyQuery } from '@pinecap/contracts/finds';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../lib/api-error.ts';
import { createPage, decodeCursor, getTimeCursor, timeCursorSchema } from '../../lib/pagination.ts';
import { areFriends } from '../friends/index.ts';
import * as repository from './feeds.repository.ts';
import type { FindRow } from './finds.repository.ts';
import { mapFind } from './map-find.ts';

export class FeedsService {
  constructor(private readonly database: Database) {}

  async listLatestFinds(viewerId: string, query: PageQuery): Promise<Page<Find>> {
    const request = createFeedRequest(viewerId, query);
    return createFeedPage(await repository.listLatestFinds(this.database, request), query);
  }

  async listNearbyFinds(
    viewerId: string,
    { lat, lon, ...query }: NearbyQuery,
  ): Promise<Page<Find>> {
    const request = createFeedRequest(viewerId, query);
    const rows = await repository.listNearbyFinds(this.database, request, { lat, lon });
    return createFeedPage(rows, query);
  }

  async listOwnFinds(viewerId: string, query: PageQuery): Promise<Page<Find>> {
    const request = createFeedRequest(viewerId, query);
    const rows = await repository.listFindsByOwner(this.database, request, viewerId);
    return createFeedPage(rows, query);
  }

  async listFriendFinds(viewerId: string, friendId: string, query: PageQuery): Promise<Page<Find>> {
    if (!(await areFriends(this.database, viewerId, friendId)))
      throw new ApiError('not_found', 'friend not found');
    const request = createFeedRequest(viewerId, query);
    const rows = await repository.listFindsByOwner(this.database, request, friendId);
    return createFeedPage(rows, query);
  }
}

function createFeedRequest(viewerId: string, { cursor, limit }: PageQuery): repository.FeedRequest {
  return { viewerId, cursor: decodeCursor(cursor, timeCursorSchema), rowCount: limit + 1 };
}

function createFeedPage(rows: FindRow[], { limit }: PageQuery): Page<Find> {
  return createPage(rows.map(mapFind), limit, getTimeCursor);
}
