import type { Credentials } from '@pinecap/contracts/accounts';
import { App } from '@pinecap/mobile/app';
import { createApiClient } from '@pinecap/mobile/shared/api';
import { saveCredentials } from '@pinecap/mobile/shared/session';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/app';

const apiUrl = process.env.TEST_API_URL!;

/** Creates the services of a phone on which the app has just been installed. */
export function createPhone(): FakeServices {
  return createFakeServices(apiUrl);
}

/** Creates an account on the server. Its `api` acts as that user, outside the app. */
export async function createUser(name = 'Ana') {
  const api = createApiClient(apiUrl);
  const { data: credentials } = await api.post<Credentials>('/accounts', {
    name,
    timeZone: 'Europe/Andorra',
  });
  api.defaults.headers.common.Authorization = `Bearer ${credentials.token}`;
  return { ...credentials.account, credentials, api };
}

export async function createSignedInPhone(name?: string) {
  const phone = createPhone();
  const user = await createUser(name);
  await saveCredentials(phone.secureStorage, user.credentials);
  return { phone, user };
}

/** Cold-starts the app and waits for Onboarding or the tabs. */
export async function launchApp(phone: FakeServices): Promise<void> {
  render(<App services={phone} />);
  await screen.findAllByText(/^(Start|Profile)$/, { includeHiddenElements: true });
}

export async function restartApp(phone: FakeServices): Promise<void> {
  screen.unmount();
  await launchApp(phone);
}

export async function launchSignedInApp(name?: string) {
  const { phone, user } = await createSignedInPhone(name);
  await launchApp(phone);
  return { phone, user };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function setOnline(phone: FakeServices, isOnline: boolean): void {
  act(() => phone.network.setOnline(isOnline));
}
