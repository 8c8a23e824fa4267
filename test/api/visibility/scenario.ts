import { randomUUID } from 'node:crypto';
import type { ContentType } from '@pinecap/contracts/finds';
import { addFriend, ORDINO, uploadPhoto } from '../../support/community.ts';
import type { TestServer, TestUser } from '../../support/test-server.ts';
import { CONTENT_COUNT, type Operation, USER_COUNT } from './operations.ts';
import { Oracle } from './oracle.ts';

const MADRID = { lat: 40.42, lon: -3.7 };

type ScenarioUser = TestUser & { photoId: string };

const createIds = () => Array.from({ length: CONTENT_COUNT }, () => randomUUID());

/** Applies each operation to the server and to the oracle. */
export class Scenario {
  readonly oracle = new Oracle();
  readonly contentIds: Record<ContentType, string[]> = { find: createIds(), spot: createIds() };

  constructor(readonly users: ScenarioUser[]) {}

  async applyOperation(operation: Operation): Promise<void> {
    const { statusCode } = await this.sendRequest(operation);
    if (statusCode >= 500 || statusCode === 429)
      throw new Error(`${operation.type} returned status ${statusCode}`);
    this.oracle.applyOperation(operation);
  }

  getUser(index: number): ScenarioUser {
    return this.users[index % USER_COUNT]!;
  }

  private sendRequest(operation: Operation) {
    const user = this.getUser(operation.user);
    switch (operation.type) {
      case 'addFriend':
        return addFriend(user, this.getUser(operation.otherUser));
      case 'removeFriend':
        return user.request('DELETE', `/friends/${this.getUser(operation.otherUser).id}`);
      case 'block':
        return user.request('PUT', `/blocks/${this.getUser(operation.otherUser).id}`);
      case 'unblock':
        return user.request('DELETE', `/blocks/${this.getUser(operation.otherUser).id}`);
      case 'saveFind':
        return user.request('PUT', `/finds/${this.contentIds.find[operation.contentIndex]}`, {
          photoId: (operation.usesOwnPhoto ? user : this.getUser(operation.user + 1)).photoId,
          species: 'Penny bun',
          visibility: operation.visibility,
          ...(operation.isNearby ? ORDINO : MADRID),
        });
      case 'saveSpot':
        return user.request('PUT', `/spots/${this.contentIds.spot[operation.contentIndex]}`, {
          name: 'Pine ridge',
          note: '',
          source: 'map',
          sharedFriends: operation.sharedFriends,
          onWall: operation.onWall,
          ...ORDINO,
        });
      case 'delete': {
        const contentId = this.contentIds[operation.contentType][operation.contentIndex];
        return user.request('DELETE', `/${operation.contentType}s/${contentId}`);
      }
      case 'report':
        return user.request('POST', '/reports', {
          contentType: operation.contentType,
          contentId: this.contentIds[operation.contentType][operation.contentIndex],
          reason: 'spam',
        });
    }
  }
}

/** Empties the database and creates the users, each with one photo. */
export async function createScenario(server: TestServer): Promise<Scenario> {
  await server.dependencies.pool.query('delete from accounts; delete from rate_limits');
  const users = Array.from({ length: USER_COUNT }, async () => {
    const user = await server.createUser();
    return { ...user, photoId: await uploadPhoto(user) };
  });
  return new Scenario(await Promise.all(users));
}
