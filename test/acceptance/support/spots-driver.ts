import { randomUUID } from 'node:crypto';
import type { Page } from '@pinecap/contracts/common';
import type { SaveSpotRequest, Spot } from '@pinecap/contracts/spots';
import { waitFor } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import { createSignedInPhone, launchApp, openTab, pressButton } from './app-driver';

/** 1.2 km north-east of the fake phone's position. */
export const PINE_RIDGE = { name: 'Pine ridge', lat: 42.5643, lon: 1.5544 };

/** Creates a signed-in phone whose account has one variation of `PINE_RIDGE` per argument. */
export async function createPhoneWithSpots(...variations: Partial<SaveSpotRequest>[]) {
  const { phone, user } = await createSignedInPhone();
  for (const variation of variations)
    await user.api.put(`/spots/${randomUUID()}`, { ...PINE_RIDGE, source: 'map', ...variation });
  return { phone, user };
}

export async function launchAppWithSpots(...variations: Partial<SaveSpotRequest>[]) {
  const { phone, user } = await createPhoneWithSpots(...variations);
  await launchApp(phone);
  return { phone, user };
}

export async function openSpotDetail(): Promise<void> {
  await openTab('Spots');
  await pressButton(/^Pine ridge/);
}

/** Waits until the account's spots on the server match `expectedSpots`, newest first. */
export function waitForServerSpots(
  { api }: { api: AxiosInstance },
  expectedSpots: Partial<Spot>[],
) {
  return waitFor(async () => {
    const { data: page } = await api.get<Page<Spot>>('/spots');
    expect(page.items).toMatchObject(expectedSpots);
  });
}
