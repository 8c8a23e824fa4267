import type { Credentials } from '@pinecap/contracts/accounts';
import { createCoreDependencies } from '@pinecap/server/core-dependencies.ts';
import { createServer, type ServerDependencies } from '@pinecap/server/create-server.ts';
import type { Environment } from '@pinecap/server/settings.ts';
import type { InjectOptions } from 'fastify';
import { createServerFakes } from '../../dev/fakes/server/index.ts';
import { createTemporaryEnvironment } from './temporary-environment.ts';

export interface TestServerOptions {
  environment?: Environment;
  overrides?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Creates the real server with fakes on a temporary database. It neither listens nor runs jobs. */
export async function createTestServer({ environment, overrides }: TestServerOptions = {}) {
  const temporary = await createTemporaryEnvironment();
  const core = await createCoreDependencies({ ...temporary.variables, ...environment });
  const fakes = createServerFakes();
  let fixedTime: Date | undefined;
  const dependencies: ServerDependencies = {
    ...core,
    ...fakes,
    getTime: () => fixedTime ?? new Date(),
    ...overrides,
  };
  const server = await createServer(dependencies);

  async function createUser(name = 'Ana', timeZone?: string) {
    const response = await server.api.inject({
      method: 'POST',
      url: '/accounts',
      body: { name, timeZone },
    });
    const { token, account } = response.json<Credentials>();
    const request = (
      method: InjectOptions['method'],
      url: string,
      body?: object,
      headers?: Record<string, string>,
    ) =>
      server.api.inject({
        method,
        url,
        body,
        headers: {
          authorization: `Bearer ${token}`,
          ...(Buffer.isBuffer(body) && { 'content-type': 'image/jpeg' }),
          ...headers,
        },
      });
    return { ...account, token, request };
  }

  return {
    ...server,
    dependencies,
    fakes,
    createUser,
    /** Fixes the server's clock. Undefined restores the system clock. */
    setTime(time: string | undefined) {
      fixedTime = time === undefined ? undefined : new Date(time);
    },
    async close() {
      await server.close();
      await temporary.remove();
    },
  };
}
