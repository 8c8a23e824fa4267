import { afterAll, describe, expect, it } from 'vitest';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';

const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
afterAll(server.close);

let addressCount = 0;

async function createRecoveryCode(user: TestUser): Promise<string> {
  return (await user.request('POST', '/accounts/me/recovery-code')).json().recoveryCode;
}

function recoverAccount(recoveryCode: string, remoteAddress = `127.0.1.${++addressCount}`) {
  return server.api.inject({
    method: 'POST',
    url: '/accounts/recovery',
    body: { recoveryCode },
    remoteAddress,
  });
}

describe('POST /accounts/recovery', () => {
  it('issues a token for the same account', async () => {
    const user = await server.createUser();
    const { token } = (await recoverAccount(await createRecoveryCode(user))).json();

    const response = await user.request('GET', '/accounts/me', undefined, {
      authorization: `Bearer ${token}`,
    });

    expect(response.json()).toMatchObject({ id: user.id, hasRecoveryCode: true });
  });

  it('revokes the old token', async () => {
    const user = await server.createUser();

    await recoverAccount(await createRecoveryCode(user));

    expect((await user.request('GET', '/accounts/me')).statusCode).toBe(401);
  });

  it.each<[string, (code: string) => string]>([
    ['in lower case', (code) => code.toLowerCase()],
    ['with spaces', (code) => ` ${code.replaceAll('-', ' ')}\n`],
    ['with typographic dashes', (code) => code.replaceAll('-', '–')],
    ['inside a message', (code) => `Pinecap recovery code: ${code}. Keep it private.`],
  ])('accepts a code %s', async (_description, rewriteCode) => {
    const code = await createRecoveryCode(await server.createUser());

    expect((await recoverAccount(rewriteCode(code))).statusCode).toBe(200);
  });

  it('accepts the same code again after a lost response', async () => {
    const code = await createRecoveryCode(await server.createUser());
    await recoverAccount(code);

    expect((await recoverAccount(code)).statusCode).toBe(200);
  });

  it('refuses a code that has been replaced', async () => {
    const user = await server.createUser();
    const oldCode = await createRecoveryCode(user);
    await createRecoveryCode(user);

    expect((await recoverAccount(oldCode)).json().code).toBe('recovery_code_not_found');
  });

  it('admits 10 attempts an hour from one address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => recoverAccount('A'.repeat(24), '127.0.2.1')),
    );

    expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(2);
  });
});
