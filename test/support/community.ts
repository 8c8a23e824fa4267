import { randomUUID } from 'node:crypto';
import type { Page } from '@pinecap/contracts/common';
import type { Find, SaveFindRequest } from '@pinecap/contracts/finds';
import type { SharedSpot } from '@pinecap/contracts/friends';
import { createSampleJpeg } from './sample-photo.ts';
import type { TestServer, TestUser } from './test-server.ts';

export const ORDINO = { lat: 42.556, lon: 1.545 };

export function addFriend(user: TestUser, { friendCode }: { friendCode: string }) {
  return user.request('POST', '/friends', { friendCode });
}

export async function createFriends(server: TestServer) {
  const ana = await server.createUser('Ana');
  const marc = await server.createUser('Marc');
  await addFriend(ana, marc);
  return { ana, marc };
}

export async function uploadPhoto(user: TestUser, jpeg?: Buffer): Promise<string> {
  return (await user.request('POST', '/photos', jpeg ?? (await createSampleJpeg()))).json().id;
}

export async function postFind(
  user: TestUser,
  values: Partial<SaveFindRequest> = {},
): Promise<Find> {
  const photoId = values.photoId ?? (await uploadPhoto(user));
  const body = { species: 'Penny bun', ...ORDINO, ...values, photoId };
  return (await user.request('PUT', `/finds/${randomUUID()}`, body)).json();
}

export async function saveSpot(
  user: TestUser,
  { id = randomUUID(), ...values }: Partial<SharedSpot>,
): Promise<string> {
  const body = { name: 'Pine ridge', note: '', source: 'map', ...ORDINO, ...values };
  await user.request('PUT', `/spots/${id}`, body);
  return id;
}

/** Follows `nextCursor` to the end of a list. */
export async function listItems<Item>(
  user: TestUser,
  path: string,
  pageSize = 100,
): Promise<Item[]> {
  const firstPageUrl = `${path}${path.includes('?') ? '&' : '?'}limit=${pageSize}`;
  const items: Item[] = [];
  let url: string | null = firstPageUrl;
  while (url) {
    const response = await user.request('GET', url);
    if (response.statusCode !== 200) throw new Error(`GET ${url} returned ${response.body}`);
    const page: Page<Item> = response.json();
    items.push(...page.items);
    url = page.nextCursor && `${firstPageUrl}&cursor=${page.nextCursor}`;
  }
  return items;
}

export async function listIds(user: TestUser, path: string, pageSize?: number): Promise<string[]> {
  return (await listItems<{ id: string }>(user, path, pageSize)).map(({ id }) => id);
}
