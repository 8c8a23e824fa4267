import { readFileSync } from 'node:fs';
import type { Quota } from '@pinecap/contracts/analyses';
import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/app';
import { launchSignedInApp, openTab, pressButton } from './app-driver';

export function readPhotoFixture(scenario: string): Buffer {
  return readFileSync(`test/fixtures/photos/${scenario}.jpg`);
}

export function readPhotoFixtureUri(scenario: string): string {
  return `data:image/jpeg;base64,${readPhotoFixture(scenario).toString('base64')}`;
}

export async function launchOnIdentify() {
  const { phone, user } = await launchSignedInApp();
  await openTab('Identify');
  return { phone, user };
}

export async function chooseLibraryPhoto(phone: FakeServices, scenario: string): Promise<void> {
  phone.photos.libraryPhotoUri = readPhotoFixtureUri(scenario);
  await pressButton('Library');
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function getRemainingQuota(user: Pick<FakeServices, 'api'>): Promise<number> {
  return (await user.api.get<Quota>('/analyses/quota')).data.remaining;
}
