import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_AREA_CENTER } from '../../dev/seed/sample-area';
import {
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
  createUniqueName,
  listItems,
  openFromProfile,
  postFind,
  saveSpot,
  waitUntilTextIsHidden,
} from './support/community';
import { chooseLibraryPhoto, launchOnIdentify } from './support/identify-driver';

async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function openPostForm() {
  await openFromProfile('Finds');
  await pressButton('Post');
}

async function fillFormFromCamera(species = 'Penny bun') {
  await openPostForm();
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Use photo');
  await screen.findByText('42.55600, 1.54500');
  await enterText('Species', species);
}

async function submitForm() {
  await pressButton('Post find');
  await screen.findByRole('tab', { name: 'Nearby' });
}

test('acceptance check 11: a friends-only find reaches the friend and no third user', async () => {
  const poster = await createSignedInPhone('Marc');
  const thirdUser = await createSignedInPhone('Pere');
  await postFind(thirdUser.user, { species: 'Parasol' });
  const friend = await launchSignedInApp('Ana');
  await openFromProfile('Friends');
  await enterText('Add by code', poster.user.friendCode);
  await pressButton('Add');
  await screen.findByRole('button', { name: /^Marc/ });

  await restartApp(poster.phone);
  await fillFormFromCamera('Saffron milk cap');
  await selectOption(/^Friends/);
  await submitForm();

  await restartApp(friend.phone);
  await openFromProfile('Finds');
  expect(await screen.findByText('Saffron milk cap')).toBeVisible();
  await restartApp(thirdUser.phone);
  await openFromProfile('Finds');
  await screen.findByText('Parasol');
  expect(screen.queryByText('Saffron milk cap')).toBeNull();
});

test('a library photo is not posted until the user chooses its location', async () => {
  await launchSignedInApp();
  await openPostForm();
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Remove photo' });
  await enterText('Species', 'Penny bun');

  await pressButton('Post find');

  expect(await screen.findByText('Choose where you found it.')).toBeVisible();
});

test('Post as find fills in the photo and species of the analysis', async () => {
  const { phone, user } = await launchOnIdentify();
  await chooseLibraryPhoto(phone, 'edible');
  await pressButton('Post as find');
  await selectOption('On the map');
  await pressButton(/^Use this/);

  await pressButton('Post find');

  await screen.findByRole('button', { name: 'Post as find' });
  expect(await listItems(user, '/finds/mine')).toMatchObject([{ species: 'Saffron milk cap' }]);
});

test('sharing a find at a private spot shows a warning', async () => {
  const { phone, user } = await createSignedInPhone();
  await saveSpot(user, { name: 'Pine ridge' });
  await launchApp(phone);
  await openPostForm();
  await selectOption('At my spot');
  await pressButton(/^Pine ridge/);

  await selectOption(/^Everyone/);

  expect(await screen.findByText(/gives away where your spot “Pine ridge” is/)).toBeVisible();
});

test('a retry after a lost response creates one private find', async () => {
  const { phone, user } = await launchSignedInApp();
  const interceptorId = phone.api.interceptors.request.use((config) => {
    if (config.method === 'put') phone.network.isDroppingResponses = true;
    return config;
  });
  await fillFormFromCamera();
  await pressButton('Post find');
  await screen.findByText(/couldn’t be reached/);
  phone.api.interceptors.request.eject(interceptorId);
  phone.network.isDroppingResponses = false;

  await submitForm();

  expect(await listItems(user, '/finds/mine')).toMatchObject([{ visibility: 'private' }]);
});

test('a draft from the forest is posted at home with its original position', async () => {
  const { phone, user } = await launchSignedInApp();
  setOnline(phone, false);
  await fillFormFromCamera();
  expect(screen.getByText('Needs internet')).toBeVisible();
  phone.location.position = { lat: 41.39, lon: 2.17 };
  setOnline(phone, true);
  await restartApp(phone);

  await openPostForm();
  await submitForm();

  expect(await listItems(user, '/finds/mine')).toMatchObject([SAMPLE_AREA_CENTER]);
});

test('posting deletes the draft and its photo from the phone', async () => {
  const { phone } = await launchSignedInApp();
  await fillFormFromCamera();

  await submitForm();
  await pressButton('Post');

  expect(await screen.findByLabelText('Species')).toHaveDisplayValue('');
  expect(phone.photos.uriByFileName.size).toBe(0);
});

test('the owner changes the visibility of a find from My finds', async () => {
  const { user } = await launchSignedInApp();
  const find = await postFind(user, { visibility: 'friends', lat: 10 });
  await openFromProfile('Finds');
  fireEvent.press(await screen.findByRole('tab', { name: 'My finds' }));
  await pressButton(/^Penny bun/);

  await pressButton('Edit find');
  await selectOption(/^Only me/);
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Delete find' });
  expect(await listItems(user, '/finds/mine')).toEqual([{ ...find, visibility: 'private' }]);
});

test('a deleted find leaves the list', async () => {
  const { user } = await launchSignedInApp();
  await postFind(user, {});
  await openFromProfile('Finds');
  fireEvent.press(await screen.findByRole('tab', { name: 'My finds' }));
  await pressButton(/^Penny bun/);

  await pressButton('Delete find');
  await pressButton('Delete');

  expect(await screen.findByText('You haven’t posted a find yet')).toBeVisible();
});

test('a find that became private after the feed loaded does not stay open', async () => {
  const { user } = await launchSignedInApp();
  const marc = await createFriend(user);
  const find = await postFind(marc, { visibility: 'friends' });
  await openFromProfile('Finds');
  await screen.findByText('Penny bun');
  await marc.api.put(`/finds/${find.id}`, { ...find, visibility: 'private' });

  await pressButton(/^Penny bun/);

  expect(await screen.findByText('This find is no longer available')).toBeVisible();
});

test('a reported wall spot disappears for the reporter', async () => {
  const point = { lat: -37.8, lon: 145 };
  const name = createUniqueName('Wall spot');
  await saveSpot(await createUser('Pere'), { name, onWall: true, ...point });
  const { phone } = await createSignedInPhone();
  phone.location.position = point;
  await launchApp(phone);
  await openFromProfile('Finds');
  await pressButton(new RegExp(name));

  await pressButton('More options');
  await pressButton(/^Report this spot/);
  await selectOption('Spam or advertising');
  await pressButton('Send report');

  await screen.findByText('Spots on the wall');
  await waitUntilTextIsHidden(name);
});

test('with location denied, Nearby uses the centre of the map and says so', async () => {
  const point = { lat: 60.2, lon: 24.9 };
  const { phone, user } = await createSignedInPhone();
  phone.location.permission = 'blocked';
  await postFind(user, { species: 'Chanterelle', ...point });
  await launchApp(phone);
  await screen.findByRole('button', { name: 'My position' });
  act(() => phone.map.moveCamera({ center: point }));

  await openFromProfile('Finds');

  expect(await screen.findByText('Chanterelle')).toBeVisible();
  expect(screen.getByText('Using the centre of your map')).toBeVisible();
});
