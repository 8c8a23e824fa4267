import { PHOTO_SIZES } from '@pinecap/contracts/photos';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { ORDINO } from '../../support/community.ts';
import { createTestServer } from '../../support/test-server.ts';
import { operationArbitrary } from './operations.ts';
import type { Content } from './oracle.ts';
import { createScenario, type Scenario } from './scenario.ts';

const POSITION_QUERY = `lat=${ORDINO.lat}&lon=${ORDINO.lon}`;

/** A status code, or the items of a list in any order. */
type ExpectedResponse = 200 | 404 | { id: string | undefined }[];
type ExpectedResponses = Record<string, ExpectedResponse>;

const server = await createTestServer();
afterAll(server.close);

function predictFindRoutes({ oracle, users, contentIds }: Scenario, viewer: number) {
  const finds = oracle.listVisibleContent(viewer, 'find');
  const listFinds = (isIncluded: (find: Content) => boolean) =>
    finds.filter(isIncluded).map(({ index }) => ({ id: contentIds.find[index] }));
  const responses: ExpectedResponses = {
    '/finds/latest': listFinds(() => true),
    '/finds/mine': listFinds((find) => find.owner === viewer),
    [`/finds/nearby?${POSITION_QUERY}`]: listFinds((find) => find.isNearby),
  };
  for (const [owner, { id }] of users.entries()) {
    responses[`/friends/${id}/finds`] = oracle.areFriends(viewer, owner)
      ? listFinds((find) => find.owner === owner)
      : 404;
  }
  for (const [index, findId] of contentIds.find.entries()) {
    const status = finds.some((find) => find.index === index) ? 200 : 404;
    const owner = users.find((_, userIndex) => oracle.isOwner(userIndex, 'find', index));
    responses[`/finds/${findId}`] = status;
    for (const size of owner ? PHOTO_SIZES : [])
      responses[`/finds/${findId}/photos/${owner?.photoId}?size=${size}`] = status;
  }
  return responses;
}

function predictSpotRoutes({ oracle, users, contentIds }: Scenario, viewer: number) {
  const spots = oracle.listVisibleContent(viewer, 'spot');
  const listSpots = (isIncluded: (spot: Content) => boolean) =>
    spots.filter(isIncluded).map(({ index }) => ({ id: contentIds.spot[index] }));
  const responses: ExpectedResponses = {
    '/spots': listSpots((spot) => spot.owner === viewer),
    '/friends/spots': listSpots(
      (spot) => spot.isForFriends && oracle.areFriends(viewer, spot.owner),
    ),
    '/wall/spots': listSpots((spot) => spot.isPublic),
    [`/wall/spots?${POSITION_QUERY}`]: listSpots((spot) => spot.isPublic),
  };
  for (const [owner, { id }] of users.entries()) {
    responses[`/friends/${id}/spots`] = oracle.areFriends(viewer, owner)
      ? listSpots((spot) => spot.isForFriends && spot.owner === owner)
      : 404;
  }
  for (const [index, spotId] of contentIds.spot.entries())
    responses[`/shared-spots/${spotId}`] = spots.some((spot) => spot.index === index) ? 200 : 404;
  return responses;
}

function predictAccountRoutes({ oracle, users }: Scenario, viewer: number): ExpectedResponses {
  const finds = oracle.listVisibleContent(viewer, 'find');
  const spots = oracle.listVisibleContent(viewer, 'spot');
  const profiles = users.map(({ id }, owner) => ({
    id,
    findCount: finds.filter((find) => find.owner === owner).length,
    sharedSpotCount: spots.filter((spot) => spot.owner === owner && spot.isForFriends).length,
  }));
  return {
    '/friends': profiles.filter((_, user) => oracle.areFriends(viewer, user)),
    '/blocks': users.filter((_, user) => oracle.hasBlocked(viewer, user)).map(({ id }) => ({ id })),
  };
}

function sortById<Item extends { id: string | undefined }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => String(left.id).localeCompare(String(right.id)));
}

async function assertReadRoutes(scenario: Scenario, viewer: number): Promise<void> {
  const expectedResponses = {
    ...predictFindRoutes(scenario, viewer),
    ...predictSpotRoutes(scenario, viewer),
    ...predictAccountRoutes(scenario, viewer),
  };
  for (const [path, expected] of Object.entries(expectedResponses)) {
    const response = await scenario.getUser(viewer).request('GET', path);
    const description = `GET ${path} as user ${viewer}`;
    if (typeof expected === 'number') expect(response.statusCode, description).toBe(expected);
    else expect(sortById(response.json().items), description).toMatchObject(sortById(expected));
    for (const { friendCode } of scenario.users)
      expect(response.body, description).not.toContain(friendCode);
  }
}

it('every read route agrees with the oracle after random operations', async () => {
  const batchArbitrary = fc.array(operationArbitrary, { minLength: 12, maxLength: 20 });
  const property = fc.asyncProperty(fc.tuple(batchArbitrary, batchArbitrary), async (batches) => {
    const scenario = await createScenario(server);
    for (const operations of batches) {
      for (const operation of operations) await scenario.applyOperation(operation);
      for (const viewer of scenario.users.keys()) await assertReadRoutes(scenario, viewer);
    }
  });

  await fc.assert(property, { seed: 20_261_008, numRuns: 30, unbiased: true, endOnFailure: true });
});
