import { AD_PLACEMENTS } from '@pinecap/contracts/ads';
import { saveCredentials } from '@pinecap/mobile/shared/session';
import { createDeviceStorage } from '@pinecap/mobile/shared/storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeReceipt } from '../../dev/fakes/fake-receipt';
import { createSignedInPhone, launchApp, openTab, pressButton } from './support/app-driver';

const BANNER_LABEL = 'Ad · Osier & Oak';
const APP_OPEN_HEADLINE = 'Wake up in the forest';

async function createPhoneWithAds(previousLaunchCount = 0) {
  const { phone, user } = await createSignedInPhone();
  phone.ads.placements = AD_PLACEMENTS;
  const preferences = createDeviceStorage(phone.storage).createScope('preferences');
  await preferences.writeValue('launchCount', previousLaunchCount);
  return { phone, user };
}

test('acceptance check 12: the app-open ad shows on launches 4 and 8 only', async () => {
  const { phone } = await createPhoneWithAds();
  const launchesWithAd: number[] = [];

  for (let launchNumber = 1; launchNumber <= 8; launchNumber++) {
    await launchApp(phone);
    await waitFor(() => expect(phone.ads.countViews('banner')).toBe(launchNumber));
    if (screen.queryByText(APP_OPEN_HEADLINE)) launchesWithAd.push(launchNumber);
    screen.unmount();
  }

  expect(launchesWithAd).toEqual([4, 8]);
});

test('the close button of the app-open ad reveals the app', async () => {
  await launchApp((await createPhoneWithAds(3)).phone);

  await pressButton('Close ad');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a restart by the system after the photo picker is not a launch', async () => {
  const { phone } = await createPhoneWithAds(3);
  phone.photos.pendingLibraryPhotoUri = phone.photos.libraryPhotoUri;

  await launchApp(phone);
  await waitFor(() => expect(phone.ads.countViews('banner')).toBe(1));

  expect(phone.ads.requestedPlacements).not.toContain('app_open');
});

test('a Pro user gets neither the banner nor the app-open ad', async () => {
  const { phone, user } = await createPhoneWithAds(3);
  const purchase = { store: 'google_play', receipt: createFakeReceipt('yearly') };
  const { data: account } = await user.api.post('/purchases', purchase);
  await saveCredentials(phone.secureStorage, { ...user.credentials, account });

  await launchApp(phone);
  await openTab('Profile');

  expect(phone.ads.requestedPlacements).toEqual([]);
});

test('a tap on the banner is counted and opens its link', async () => {
  const { phone } = await createPhoneWithAds();
  await launchApp(phone);

  fireEvent.press(await screen.findByText(BANNER_LABEL));

  expect(phone.system.openedUrls).toEqual(['https://baskets.example/']);
  expect(phone.ads.events).toContainEqual({ adId: 'banner', type: 'tap' });
});

test('a reported banner disappears', async () => {
  const { phone } = await createPhoneWithAds();
  await launchApp(phone);

  await pressButton('Report ad');
  await pressButton('Misleading or a scam');

  await screen.findByText('Thanks. You won’t see this ad again.');
  expect(screen.queryByText(BANNER_LABEL)).toBeNull();
  expect(phone.ads.reports).toEqual([{ adId: 'banner', reason: 'misleading' }]);
});

test('the poisoning help has no banner', async () => {
  await launchApp((await createPhoneWithAds()).phone);
  await screen.findByText(BANNER_LABEL);

  await openTab('Profile');
  await pressButton(/^Settings/);
  await pressButton(/poisoning/i);

  expect(screen.queryByText(BANNER_LABEL)).toBeNull();
});
