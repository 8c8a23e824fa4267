import { VISIBILITIES } from '@pinecap/contracts/finds';
import fc from 'fast-check';

export const USER_COUNT = 3;
/** Finds and spots have few ids, so operations often name content of another account. */
export const CONTENT_COUNT = 5;

const user = fc.nat(USER_COUNT - 1);
const contentIndex = fc.nat(CONTENT_COUNT - 1);
const contentType = fc.constantFrom('find', 'spot');

const addFriend = fc.record({ type: fc.constant('addFriend'), user, otherUser: user });
const changeRelation = fc.record({
  type: fc.constantFrom('removeFriend', 'block', 'unblock', 'unblock'),
  user,
  otherUser: user,
});
const saveFind = fc.record({
  type: fc.constant('saveFind'),
  user,
  contentIndex,
  visibility: fc.constantFrom(...VISIBILITIES),
  isNearby: fc.boolean(),
  usesOwnPhoto: fc.constantFrom(true, true, true, false),
});
const saveSpot = fc.record({
  type: fc.constant('saveSpot'),
  user,
  contentIndex,
  sharedFriends: fc.boolean(),
  onWall: fc.boolean(),
});
const changeContent = fc.record({
  type: fc.constantFrom('delete', 'report'),
  user,
  contentType,
  contentIndex,
});

export const operationArbitrary = fc.oneof(
  { arbitrary: addFriend, weight: 3 },
  { arbitrary: changeRelation, weight: 2 },
  { arbitrary: saveFind, weight: 4 },
  { arbitrary: saveSpot, weight: 3 },
  { arbitrary: changeContent, weight: 2 },
);

export type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
