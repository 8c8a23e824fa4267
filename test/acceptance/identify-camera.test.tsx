import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createSignedInPhone,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from './support/app-driver';
import { findHeading, launchOnIdentify, readPhotoFixtureUri } from './support/identify-driver';

test('Retake replaces the photo that is analysed', async () => {
  const { phone } = await launchOnIdentify();
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Retake');

  phone.camera.capturedPhotoUri = readPhotoFixtureUri('toxic');
  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(await findHeading('Fly agaric')).toBeVisible();
});

test('the torch is on from its switch until the photo is taken', async () => {
  const { phone } = await launchOnIdentify();
  await pressButton('Camera');

  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  expect(phone.camera.isTorchOn).toBe(true);

  await pressButton('Take photo');
  await waitFor(() => expect(phone.camera.isTorchOn).toBe(false));
});

test('a camera that cannot start says so', async () => {
  const { phone } = await launchOnIdentify();
  phone.camera.canStart = false;

  await pressButton('Camera');

  expect(await screen.findByText(/^The camera didn’t start/)).toBeVisible();
});

test('a denied camera permission explains and links to the settings', async () => {
  const { phone } = await launchOnIdentify();
  phone.camera.permission = 'blocked';

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(screen.getByText('Pinecap can’t use the camera')).toBeVisible();
  expect(phone.system.settingsOpenCount).toBe(1);
});

test('a device without a camera offers the library only', async () => {
  const { phone } = await createSignedInPhone();
  phone.camera.isPresent = false;

  await launchApp(phone);
  await openTab('Identify');
  await screen.findByText('40 of 40 left today');

  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Library' })).toBeVisible();
});

test('a photo chosen while Android destroyed the app is waiting after the restart', async () => {
  const { phone } = await launchOnIdentify();
  phone.photos.pendingLibraryPhotoUri = readPhotoFixtureUri('edible');

  await restartApp(phone);

  expect(await findHeading('1 photo waiting')).toBeVisible();
});
