import { App } from '@pinecap/mobile/app';
import { render, screen } from '@testing-library/react-native';
import {
  createPhone,
  enterText,
  launchApp,
  launchSignedInApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';

const NAME_LABEL = 'What should friends call you?';

test('acceptance check 1: Start opens Map, and Profile shows the name and code', async () => {
  await launchApp(createPhone());

  await enterText(NAME_LABEL, 'Ana');
  await pressButton('Start');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  await openTab('Profile');
  expect(await screen.findByText('Ana')).toBeVisible();
  expect(screen.getByText(/^[A-Z2-9]{8}$/)).toBeVisible();
});

test('a one-letter name shows the allowed length', async () => {
  await launchApp(createPhone());

  await enterText(NAME_LABEL, 'A');
  await pressButton('Start');

  expect(await screen.findByText('Enter a name of 2 to 30 characters.')).toBeVisible();
});

test('Start is disabled while the phone is offline', async () => {
  const phone = createPhone();
  await launchApp(phone);

  setOnline(phone, false);

  expect(screen.getByText('Internet needed to start')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('Start is enabled again when an unreachable server answers', async () => {
  const phone = createPhone();
  await launchApp(phone);
  phone.network.isDroppingRequests = true;
  await enterText(NAME_LABEL, 'Ana');
  await pressButton('Start');
  await screen.findByText('Internet needed to start');

  phone.network.isDroppingRequests = false;
  await pressButton('Start');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a restart without a connection opens the last tab under the offline bar', async () => {
  const { phone } = await launchSignedInApp();
  await openTab('Profile');
  setOnline(phone, false);

  await restartApp(phone);

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  expect(screen.getByText('Offline')).toBeVisible();
});

test('Retry on the crash screen restarts the app', async () => {
  const phone = createPhone();
  jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain locked'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  render(<App services={phone} />);
  await screen.findByText('Pinecap ran into a problem');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});
