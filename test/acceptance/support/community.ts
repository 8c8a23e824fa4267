import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@pinecap/contracts/common';
import type { Find, SaveFindRequest } from '@pinecap/contracts/finds';
import type { SaveSpotRequest } from '@pinecap/contracts/spots';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_AREA_CENTER } from '../../../dev/seed/sample-area';
import { createUser, pressButton } from './app-driver';

type User = Awaited<ReturnType<typeof createUser>>;

/** Creates an account that adds `user` as a friend. */
export async function createFriend(user: User, name = 'Marc'): Promise<User> {
  const friend = await createUser(name);
  await friend.api.post('/friends', { friendCode: user.friendCode });
  return friend;
}

export async function postFind({ api }: User, values: Partial<SaveFindRequest>): Promise<Find> {
  const { data: photo } = await api.post(
    '/photos',
    readFileSync('test/fixtures/photos/edible.jpg'),
    {
      headers: { 'Content-Type': 'image/jpeg' },
    },
  );
  const body = { photoId: photo.id, species: 'Penny bun', ...SAMPLE_AREA_CENTER, ...values };
  return (await api.put<Find>(`/finds/${randomUUID()}`, body)).data;
}

export async function saveSpot({ api }: User, values: Partial<SaveSpotRequest>): Promise<void> {
  await api.put(`/spots/${randomUUID()}`, { source: 'map', ...SAMPLE_AREA_CENTER, ...values });
}

export async function listItems<Item>({ api }: User, path: string): Promise<Item[]> {
  return (await api.get<Page<Item>>(path)).data.items;
}

/** All tests share one server, so public content needs a name that no other test uses. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function openFromProfile(rowTitle: 'Finds' | 'Friends' | 'Settings'): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name: /Profile/ }));
  await pressButton(new RegExp(`^${rowTitle}`));
}

export function waitUntilTextIsHidden(text: string): Promise<void> {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
