import { MAX_FRIEND_COUNT } from '@pinecap/contracts/friends';
import { afterAll, describe, expect, it } from 'vitest';
import {
  addFriend,
  createFriends,
  listIds,
  listItems,
} from '../../../../test/support/community.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { RateLimiter } from '../../lib/rate-limiter.ts';
import { FriendCodesService } from './friend-codes.service.ts';

const UNKNOWN_CODE = { friendCode: '00000000' };

const server = await createTestServer();
afterAll(server.close);

function runConcurrently<Result>(runCount: number, action: () => Promise<Result>) {
  return Promise.all(Array.from({ length: runCount }, action));
}

describe('POST /friends', () => {
  it('is mutual, and new only for the account that was added', async () => {
    const { ana, marc } = await createFriends(server);

    expect(await listItems(ana, '/friends')).toMatchObject([{ name: 'Marc', isNew: false }]);
    expect(await listItems(marc, '/friends')).toMatchObject([{ name: 'Ana', isNew: true }]);
  });

  it('reports an existing friend', async () => {
    const { ana, marc } = await createFriends(server);

    const response = await addFriend(ana, { friendCode: marc.friendCode.toLowerCase() });

    expect(response.json()).toEqual({ id: marc.id, name: 'Marc', wasAlreadyFriend: true });
  });

  it('rejects the own code', async () => {
    const ana = await server.createUser();

    expect((await addFriend(ana, ana)).json().code).toBe('own_friend_code');
  });

  it('creates one friendship when two accounts add each other at once', async () => {
    const [ana, marc] = [await server.createUser(), await server.createUser()];

    const responses = await Promise.all([addFriend(ana, marc), addFriend(marc, ana)]);

    expect(responses.map((response) => response.json().wasAlreadyFriend).sort()).toEqual([
      false,
      true,
    ]);
    expect(await listIds(ana, '/friends')).toEqual([marc.id]);
  });

  it('rejects a friend beyond the maximum of either account', async () => {
    const [ana, marc] = [await server.createUser(), await server.createUser()];
    await server.dependencies.pool.query(
      `with friends as (
         insert into accounts (name, friend_code, token_hash)
         select 'Friend', index, index::text::bytea from generate_series(1, $2) index returning id
       )
       insert into friendships (account_id, friend_id) select $1, id from friends`,
      [marc.id, MAX_FRIEND_COUNT],
    );

    expect((await addFriend(ana, marc)).json().code).toBe('limit_reached');
  });
});

describe('unknown codes', () => {
  it('allows 10 an hour per account, also in parallel', async () => {
    const ana = await server.createUser();

    const responses = await runConcurrently(15, () => addFriend(ana, UNKNOWN_CODE));

    expect(responses.map((response) => response.json().code).sort()).toEqual([
      ...Array(10).fill('friend_code_not_found'),
      ...Array(5).fill('rate_limited'),
    ]);
  });

  it('refuses a valid code after 10 failed lookups', async () => {
    const [ana, marc] = [await server.createUser(), await server.createUser()];
    await runConcurrently(10, () => ana.request('POST', '/friends/lookup', UNKNOWN_CODE));

    const response = await addFriend(ana, marc);

    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toBeDefined();
  });

  it('shares the count with a service that has no state in common but the database', async () => {
    const ana = await server.createUser();
    const rateLimiter = new RateLimiter(server.dependencies.pool, 1);
    const otherService = new FriendCodesService({ ...server.dependencies, rateLimiter });
    await runConcurrently(10, () => addFriend(ana, UNKNOWN_CODE));

    const lookup = otherService.resolveCode(ana.id, UNKNOWN_CODE.friendCode, '127.0.0.3');

    await expect(lookup).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('allows 200 an hour per address across accounts', async () => {
    const guessCode = ({ token }: TestUser) =>
      server.api.inject({
        method: 'POST',
        url: '/friends',
        body: UNKNOWN_CODE,
        headers: { authorization: `Bearer ${token}` },
        remoteAddress: '127.0.0.2',
      });
    for (const user of await runConcurrently(20, () => server.createUser())) {
      await runConcurrently(10, () => guessCode(user));
    }

    expect((await guessCode(await server.createUser())).statusCode).toBe(429);
  });

  it('does not count valid codes', async () => {
    const ana = await server.createUser();
    const others = await runConcurrently(15, () => server.createUser());

    await Promise.all(others.map((other) => addFriend(ana, other)));

    expect(await listIds(ana, '/friends', 4)).toHaveLength(15);
  });
});

describe('removal and blocking', () => {
  it('answers a removed account as if the code did not exist', async () => {
    const { ana, marc } = await createFriends(server);

    await ana.request('DELETE', `/friends/${marc.id}`);

    expect((await addFriend(marc, ana)).body).toBe((await addFriend(marc, UNKNOWN_CODE)).body);
  });

  it('lets the remover restore the friendship', async () => {
    const { ana, marc } = await createFriends(server);
    await ana.request('DELETE', `/friends/${marc.id}`);

    await addFriend(ana, marc);

    expect(await listIds(marc, '/friends')).toEqual([ana.id]);
  });

  it('leaves no friendship when a block and an add run at once', async () => {
    const [ana, marc] = [await server.createUser(), await server.createUser()];

    await Promise.all([addFriend(marc, ana), ana.request('PUT', `/blocks/${marc.id}`)]);

    expect(await listIds(ana, '/friends')).toEqual([]);
  });
});

it('POST /friends/lookup returns the name and adds no friend', async () => {
  const [ana, marc] = [await server.createUser(), await server.createUser('Marc')];

  const response = await ana.request('POST', '/friends/lookup', { friendCode: marc.friendCode });

  expect(response.json()).toEqual({ id: marc.id, name: 'Marc' });
  expect(await listIds(ana, '/friends')).toEqual([]);
});

it('POST /friends/seen clears isNew on the listed friends only', async () => {
  const { ana, marc } = await createFriends(server);
  await addFriend(await server.createUser('Júlia'), marc);

  await marc.request('POST', '/friends/seen', { ids: [ana.id] });

  expect(await listItems(marc, '/friends')).toMatchObject([
    { name: 'Júlia', isNew: true },
    { name: 'Ana', isNew: false },
  ]);
});

it('POST /accounts/me/friend-code invalidates the old code', async () => {
  const [ana, marc] = [await server.createUser(), await server.createUser()];

  const replacement = (await ana.request('POST', '/accounts/me/friend-code')).json();

  expect((await addFriend(marc, ana)).statusCode).toBe(404);
  expect((await addFriend(marc, replacement)).statusCode).toBe(200);
});
