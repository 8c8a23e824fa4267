import { randomUUID } from 'node:crypto';
import type { Credentials } from '@pinecap/contracts/accounts';
import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';
import type { Database } from '@pinecap/server/database/connection.ts';
import type { Api } from '@pinecap/server/http/api.ts';
import { hashSecret } from '@pinecap/server/lib/secrets.ts';
import { AccountsService } from '@pinecap/server/modules/accounts/index.ts';
import { PhotosService } from '@pinecap/server/modules/photos/index.ts';
import { renderScene } from './forest-scene.ts';
import { TEST_LOGINS, type TestLogin } from './sample-content.ts';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** Creates the test logins that are missing, with their content. Existing ones stay unchanged. */
export function seedTestLogins(dependencies: CoreDependencies): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const createdLogins = await insertMissingAccounts(transaction);
    for (const login of createdLogins) {
      await insertFriendships(transaction, login, dependencies.getTime());
      await insertContent({ ...dependencies, database: transaction }, login);
    }
  });
}

export function registerTestLoginRoutes(api: Api, dependencies: CoreDependencies): void {
  const accounts = new AccountsService(dependencies);
  api.get('/dev/test-logins', { config: { isPublic: true }, schema: { hide: true } }, async () => {
    const credentials: Credentials[] = [];
    for (const token of TEST_LOGINS.map(getToken)) {
      const accountId = await accounts.findAccountId(token);
      if (accountId) credentials.push({ token, account: await accounts.getAccount(accountId) });
    }
    return credentials;
  });
}

function getToken(login: TestLogin): string {
  return `test-login-${login.id}`;
}

async function insertMissingAccounts(database: Database): Promise<TestLogin[]> {
  const createdAccounts = await database
    .insertInto('accounts')
    .values(
      TEST_LOGINS.map((login) => ({
        id: login.id,
        name: login.name,
        friendCode: login.friendCode,
        tokenHash: hashSecret(getToken(login)),
        timeZone: 'Europe/Andorra',
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return TEST_LOGINS.filter((login) => createdAccounts.some(({ id }) => id === login.id));
}

async function insertFriendships(database: Database, login: TestLogin, createdAt: Date) {
  for (const friend of TEST_LOGINS.filter(({ name }) => login.friendNames.includes(name))) {
    await database
      .insertInto('friendships')
      .values([
        { accountId: login.id, friendId: friend.id, isNew: false, createdAt },
        { accountId: friend.id, friendId: login.id, isNew: false, createdAt },
      ])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function insertContent(dependencies: CoreDependencies, login: TestLogin) {
  const { database, getTime } = dependencies;
  const photos = new PhotosService(dependencies);
  const createCommonValues = (ageHours: number) => ({
    id: randomUUID(),
    ownerId: login.id,
    createdAt: new Date(getTime().getTime() - ageHours * MILLISECONDS_PER_HOUR),
  });

  const spots = login.spots.map(({ ageHours, ...spot }) => ({
    ...spot,
    ...createCommonValues(ageHours),
    source: 'gps' as const,
  }));
  const finds = await Promise.all(
    login.finds.map(async ({ ageHours, scene, ...find }) => ({
      ...find,
      ...createCommonValues(ageHours),
      photoId: await photos.savePhoto(login.id, await renderScene(scene)),
    })),
  );
  await database.insertInto('spots').values(spots).execute();
  await database.insertInto('finds').values(finds).execute();
}
