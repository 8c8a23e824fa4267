import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  createSignedInPhone,
  createUser,
  enterText,
  launchApp,
  launchSignedInApp,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';
import {
  createFriend,
  listItems,
  openFromProfile,
  saveSpot,
  waitUntilTextIsHidden,
} from './support/community';

async function launchWithSharedSpot() {
  const { phone, user } = await createSignedInPhone();
  const marc = await createFriend(user);
  await saveSpot(marc, { name: 'Secret slope', sharedFriends: true });
  await launchApp(phone);
  const isSpotStored = () => [...phone.storage.values.values()].join().includes('Secret slope');
  await waitFor(() => expect(isSpotStored()).toBe(true));
  return { phone, user, marc, isSpotStored };
}

test('each outcome of adding a code has its own message', async () => {
  const { user } = await launchSignedInApp();
  const marc = await createUser('Marc');
  await openFromProfile('Friends');

  for (const [text, message] of [
    ['K7M', /A code has 8 letters and digits/],
    ['00000000', /No one was found with that code/],
    [user.friendCode, /That’s your own code/],
    [marc.friendCode.toLowerCase().replace(/.{4}/, '$& - '), 'You and Marc are now friends'],
    [`Add me! pinecap://friends/${marc.friendCode}`, 'Marc is already your friend'],
  ] as const) {
    await enterText('Add by code', text);
    await pressButton('Add');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test('a QR code that the camera reports twice adds the friend once', async () => {
  const { phone } = await launchSignedInApp();
  const link = `pinecap://friends/${(await createUser('Marc')).friendCode}`;
  await openFromProfile('Friends');
  await pressButton('Scan a code');
  await waitFor(() => expect(phone.camera.mountedViewfinders.size).toBe(1));

  act(() => [link, link].forEach((text) => phone.camera.emitQrCode(text)));

  expect(await screen.findByRole('button', { name: /^Marc/ })).toBeVisible();
  expect(screen.getByText('You and Marc are now friends')).toBeOnTheScreen();
});

test('a link survives a restart and onboarding, and adds only after confirmation', async () => {
  const marc = await createUser('Marc');
  const phone = createPhone();
  phone.system.initialUrl = `pinecap://friends/${marc.friendCode}`;
  await launchApp(phone);
  phone.system.initialUrl = null;
  await restartApp(phone);
  await enterText('What should friends call you?', 'Ana');
  await pressButton('Start');
  await screen.findByText('Add Marc as a friend?');
  expect(await listItems(marc, '/friends')).toEqual([]);

  await pressButton('Add friend');

  await screen.findByText('Your friends');
  expect(await listItems(marc, '/friends')).toMatchObject([{ name: 'Ana' }]);
});

test('the invitation contains the new code after it is replaced', async () => {
  const { phone, user } = await launchSignedInApp();
  await openFromProfile('Friends');

  await pressButton('Get a new code');
  await pressButton('Replace my code');
  await waitUntilTextIsHidden('Get a new code?');
  await waitUntilTextIsHidden(user.friendCode);
  await pressButton('Share code');

  const { friendCode } = (await user.api.get('/accounts/me')).data;
  expect(phone.system.sharedTexts).toEqual([
    expect.stringContaining(`pinecap://friends/${friendCode}`),
  ]);
});

test('a friend who added the user is marked New until the list has been seen', async () => {
  await launchWithSharedSpot();
  await openFromProfile('Friends');
  expect(await screen.findByRole('button', { name: /^Marc/ })).toHaveTextContent(/New/);

  await pressButton('Back');

  await screen.findByText('1 friend');
  await waitUntilTextIsHidden('New');
});

test('a friend’s spot opens offline after a restart', async () => {
  const { phone } = await launchWithSharedSpot();
  setOnline(phone, false);
  await restartApp(phone);

  await openFromProfile('Friends');
  await pressButton(/^Marc/);
  await pressButton(/^Secret slope/);

  expect(await screen.findByRole('button', { name: 'Go' })).toBeVisible();
});

test('removing a friend erases their spots from the phone', async () => {
  const { isSpotStored } = await launchWithSharedSpot();
  await openFromProfile('Friends');
  await pressButton(/^Marc/);

  await pressButton('More options');
  await pressButton(/^Remove friend/);
  await pressButton('Remove');

  expect(await screen.findByText('No friends yet')).toBeVisible();
  expect(isSpotStored()).toBe(false);
});

test('the phone of a removed friend erases its copy on the next refresh', async () => {
  const { phone, user, marc, isSpotStored } = await launchWithSharedSpot();
  setOnline(phone, false);
  await marc.api.delete(`/friends/${user.id}`);

  setOnline(phone, true);

  await waitFor(() => expect(isSpotStored()).toBe(false));
});

test('a block can be undone in Settings', async () => {
  await launchWithSharedSpot();
  await openFromProfile('Friends');
  await pressButton(/^Marc/);
  await pressButton('More options');
  await pressButton(/^Block Marc/);
  await pressButton('Block');
  await screen.findByText('No friends yet');
  await pressButton('Back');

  await openFromProfile('Settings');
  await pressButton(/^Blocked/);
  await pressButton(/^Marc/);
  await pressButton('Unblock Marc');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
});
