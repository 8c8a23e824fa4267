import { afterAll, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/support/test-server.ts';

const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
afterAll(server.close);

function postAccount(body: object, remoteAddress?: string) {
  return server.api.inject({ method: 'POST', url: '/accounts', body, remoteAddress });
}

describe('POST /accounts', () => {
  it('returns a token, the trimmed name and an 8-character friend code', async () => {
    const response = await postAccount({ name: '  Ana ' });

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      token: expect.stringMatching(/^[\w-]{43}$/),
      account: { name: 'Ana', friendCode: expect.stringMatching(/^[^01ILO]{8}$/) },
    });
  });

  it('does not store the token', async () => {
    const user = await server.createUser();

    const { rows } = await server.dependencies.pool.query(
      `select accounts::text || encode(token_hash, 'escape') as text from accounts where id = $1`,
      [user.id],
    );

    expect(rows[0].text).not.toContain(user.token);
  });

  it.each(['A', 'x'.repeat(31), '    ', 'A\0na', 'A\nna', '\u200b\u200b'])(
    'rejects the name %j',
    async (name) => {
      const response = await postAccount({ name });

      expect(response.json()).toEqual({
        code: 'validation_failed',
        message: expect.stringContaining('name'),
      });
    },
  );

  it('rejects an unknown time zone', async () => {
    const response = await postAccount({ name: 'Ana', timeZone: 'Europe/Atlantis' });

    expect(response.json().message).toContain('timeZone');
  });

  it('admits 30 accounts an hour from one IPv6 prefix', async () => {
    const responses = await Promise.all(
      Array.from({ length: 32 }, (_, index) =>
        postAccount({ name: 'Ana' }, `2001:db8::${index + 1}`),
      ),
    );

    const refusals = responses.filter((response) => response.statusCode === 429);
    expect(refusals).toHaveLength(2);
    expect(Number(refusals[0].headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('/accounts/me', () => {
  it('refuses an unknown token', async () => {
    const response = await server.api.inject({
      url: '/accounts/me',
      headers: { authorization: 'Bearer unknown' },
    });

    expect(response.statusCode).toBe(401);
  });

  it('changes only the fields that are sent', async () => {
    const user = await server.createUser('Ana', 'Europe/Madrid');

    const response = await user.request('PATCH', '/accounts/me', { name: 'Anna' });

    expect(response.json()).toMatchObject({ name: 'Anna', timeZone: 'Europe/Madrid' });
  });

  it('rounds the position to 0.01 degrees', async () => {
    const user = await server.createUser();

    const response = await user.request('PATCH', '/accounts/me', {
      alertsOn: true,
      lastLat: 42.55612,
      lastLon: 1.53321,
    });

    expect(response.json()).toMatchObject({ lastLat: 42.56, lastLon: 1.53 });
  });

  it('stores no position while alerts are off', async () => {
    const user = await server.createUser();

    const response = await user.request('PATCH', '/accounts/me', { lastLat: 42.5, lastLon: 1.5 });

    expect(response.json()).toMatchObject({ lastLat: null, lastLon: null });
  });

  it('erases the position when alerts are switched off', async () => {
    const user = await server.createUser();
    await user.request('PATCH', '/accounts/me', { alertsOn: true, lastLat: 42.5, lastLon: 1.5 });

    const response = await user.request('PATCH', '/accounts/me', { alertsOn: false });

    expect(response.json()).toMatchObject({ lastLat: null, lastLon: null });
  });

  it('refuses the token of a deleted account', async () => {
    const user = await server.createUser();
    await user.request('DELETE', '/accounts/me');

    expect((await user.request('GET', '/accounts/me')).statusCode).toBe(401);
  });
});
