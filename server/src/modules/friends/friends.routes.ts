import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@pinecap/contracts/common';
import {
  addedFriendSchema,
  friendCodeRequestSchema,
  friendSchema,
  ownFriendCodeSchema,
  publicProfileSchema,
  seenFriendsSchema,
} from '@pinecap/contracts/friends';
import type { Api } from '../../http/api.ts';
import type { FriendCodesService } from './friend-codes.service.ts';
import type { FriendsService } from './friends.service.ts';

export function registerFriendsRoutes(
  api: Api,
  friends: FriendsService,
  friendCodes: FriendCodesService,
): void {
  api.post(
    '/friends',
    {
      schema: {
        summary: 'Add a friend by code',
        body: friendCodeRequestSchema,
        response: { 200: addedFriendSchema },
      },
    },
    (request) => friends.addFriend(request.accountId, request.body.friendCode, request.ip),
  );

  api.post(
    '/friends/lookup',
    {
      schema: {
        summary: 'Get the name behind a code, to confirm an invitation',
        body: friendCodeRequestSchema,
        response: { 200: publicProfileSchema },
      },
    },
    (request) => friendCodes.resolveCode(request.accountId, request.body.friendCode, request.ip),
  );

  api.get(
    '/friends',
    {
      schema: {
        summary: 'List friends, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(friendSchema) },
      },
    },
    (request) => friends.listFriends(request.accountId, request.query),
  );

  api.post(
    '/friends/seen',
    {
      schema: {
        summary: 'Clear isNew on these friends',
        body: seenFriendsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await friends.markFriendsSeen(request.accountId, request.body.ids);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/friends/:id',
    {
      schema: {
        summary: 'End a friendship in both directions',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await friends.removeFriend(request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/accounts/me/friend-code',
    { schema: { summary: 'Replace the friend code', response: { 200: ownFriendCodeSchema } } },
    (request) => friendCodes.replaceCode(request.accountId),
  );
}
