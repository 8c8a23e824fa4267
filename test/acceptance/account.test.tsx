import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import type { FakeServices } from '../../dev/fakes/app';
import {
  createPhone,
  createSignedInPhone,
  createUser,
  enterText,
  launchApp,
  launchSignedInApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';

type User = Awaited<ReturnType<typeof createUser>>;

const SUGGESTION = 'Keep your spots if you lose your phone';

function saveSpotOnServer(user: User, name: string) {
  return user.api.put(`/spots/${randomUUID()}`, { name, lat: 42.5, lon: 1.5, source: 'map' });
}

async function createRecoveryCode(user: User): Promise<string> {
  return (await user.api.post('/accounts/me/recovery-code')).data.recoveryCode;
}

async function recoverOnAnotherPhone(user: User): Promise<string> {
  const recoveryCode = await createRecoveryCode(user);
  await user.api.post('/accounts/recovery', { recoveryCode });
  return recoveryCode;
}

async function enterRecoveryCode(code: string) {
  await pressButton('I have a recovery code');
  await enterText('Recovery code', code);
  await pressButton('Recover');
}

async function saveSpotOffline(phone: FakeServices, name: string) {
  setOnline(phone, false);
  await openTab('Spots');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Add here' }))[0]);
  await enterText('Name', name);
  await pressButton(/^Save/);
  await screen.findByText('Waiting to sync');
}

async function openSettings() {
  await openTab('Profile');
  await pressButton(/^Settings/);
}

test('a code made in Settings brings the spots to a new phone', async () => {
  const { phone, user } = await launchSignedInApp();
  await saveSpotOnServer(user, 'Pine ridge');
  await openSettings();
  await pressButton(/^Recovery code/);
  await pressButton('Make a recovery code');
  await pressButton('Copy');

  await restartApp(createPhone());
  await enterRecoveryCode(phone.system.clipboardText);

  await openTab('Spots');
  expect(await screen.findByText('Pine ridge')).toBeVisible();
});

test('the third spot suggests a recovery code once', async () => {
  const { phone, user } = await createSignedInPhone();
  for (const name of ['First', 'Second', 'Third']) await saveSpotOnServer(user, name);
  await launchApp(phone);
  await openTab('Spots');
  await screen.findByText(SUGGESTION);

  await pressButton('Not now');
  await restartApp(phone);

  await screen.findByText('Third');
  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

test('a phone whose token is refused exports its unsynced spots', async () => {
  const { phone, user } = await launchSignedInApp();
  await saveSpotOffline(phone, 'Old sheepfold');
  await recoverOnAnotherPhone(user);

  setOnline(phone, true);
  await pressButton('Export unsynced spots');

  expect(screen.getByText('This phone is signed out')).toBeVisible();
  expect(phone.documents.sharedFiles[0].text).toContain('<name>Old sheepfold</name>');
});

test('recovering the same account uploads the spots that were waiting', async () => {
  const { phone, user } = await launchSignedInApp();
  await saveSpotOffline(phone, 'Old sheepfold');
  const recoveryCode = await recoverOnAnotherPhone(user);
  setOnline(phone, true);

  await enterRecoveryCode(recoveryCode);

  await waitFor(async () => expect((await phone.api.get('/spots')).data.items).toHaveLength(1));
});

test('a recovered account shows no cached data of the account that it replaces', async () => {
  const [{ phone, user }, otherUser] = [await launchSignedInApp('Ana'), await createUser('Marc')];
  await saveSpotOnServer(otherUser, 'Marc’s hollow');
  await saveSpotOffline(phone, 'Ana’s ridge');
  await recoverOnAnotherPhone(user);
  setOnline(phone, true);

  await enterRecoveryCode(await createRecoveryCode(otherUser));

  await openTab('Spots');
  await screen.findByText('Marc’s hollow');
  expect(screen.queryByText('Ana’s ridge', { includeHiddenElements: true })).toBeNull();
});

test('a changed name shows in Settings', async () => {
  await launchSignedInApp('Ana');
  await openSettings();
  await pressButton(/^Change name/);

  await enterText('What should friends call you?', 'Anna Maria');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Anna Maria/ })).toBeVisible();
});

test('Export all my data shares a ZIP file from the server', async () => {
  const { phone, user } = await launchSignedInApp();
  await openSettings();

  await pressButton(/^Export all my data/);

  await waitFor(() => expect(phone.documents.sharedDownloads).toHaveLength(1));
  const { url, headers } = phone.documents.sharedDownloads[0];
  expect((await user.api.get(url, { headers })).headers['content-type']).toBe('application/zip');
});

test('deleting the account erases it on the server and on the phone', async () => {
  const { phone, user } = await launchSignedInApp();
  await saveSpotOffline(phone, 'Pine ridge');
  setOnline(phone, true);
  await openSettings();

  await pressButton('Delete account');
  await pressButton('Delete everything');

  await screen.findByText('Account deleted');
  await expect(user.api.get('/accounts/me')).rejects.toMatchObject({ status: 401 });
  expect((await phone.storage.getAllKeys()).filter((key) => key.includes(user.id))).toEqual([]);
  expect(await phone.secureStorage.getAllKeys()).toEqual([]);
});
