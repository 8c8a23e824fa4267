import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/app';
import {
  launchSignedInApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';
import {
  chooseLibraryPhoto,
  findHeading,
  getRemainingQuota,
  launchOnIdentify,
  readPhotoFixture,
} from './support/identify-driver';

const LIMIT_MESSAGE = 'Daily limit of 40 reached, resets at midnight';

async function consumeQuota({ api }: Pick<FakeServices, 'api'>, analysisCount: number) {
  const jpeg = readPhotoFixture('edible');
  const headers = { 'Content-Type': 'image/jpeg' };
  await Promise.all(
    Array.from({ length: analysisCount }, () => api.post('/analyses', jpeg, { headers })),
  );
}

/** Lets the next upload reach the server, and drops every response from then on. */
function dropResponsesFromNextUpload({ api, network }: FakeServices) {
  const interceptor = api.interceptors.request.use((config) => {
    if (config.method === 'post' && config.url === '/analyses') {
      network.isDroppingResponses = true;
      api.interceptors.request.eject(interceptor);
    }
    return config;
  });
}

test('acceptance check 4: at 40 analyses, a photo gets the limit message and no ad', async () => {
  const { phone, user } = await launchOnIdentify();
  await screen.findByText('40 of 40 left today');
  await consumeQuota(user, 40);

  await chooseLibraryPhoto(phone, 'edible');

  expect(await findHeading(LIMIT_MESSAGE)).toBeVisible();
  expect(phone.ads.requestedPlacements).not.toContain('video');
});

test('the limit lifts at midnight without a restart', async () => {
  const { phone } = await launchSignedInApp();
  const lastSecondOfDay = phone.api.interceptors.response.use((response) => {
    if (response.config.url !== '/analyses/quota') return response;
    const resetsAt = new Date(Date.now() + 1000).toISOString();
    return { ...response, data: { limit: 40, remaining: 0, resetsAt } };
  });
  await openTab('Identify');
  await screen.findByText(LIMIT_MESSAGE);

  phone.api.interceptors.response.eject(lastSecondOfDay);

  expect(await screen.findByText('40 of 40 left today')).toBeVisible();
  expect(screen.queryByText(LIMIT_MESSAGE)).toBeNull();
});

test('acceptance check 5: after the ad is closed early, Try again shows the result', async () => {
  const { phone, user } = await launchOnIdentify();
  phone.ads.videoDurationMs = Infinity;
  await chooseLibraryPhoto(phone, 'edible');
  await pressButton('Close ad');

  await pressButton('Try again');

  expect(await findHeading('Saffron milk cap')).toBeVisible();
  expect(phone.ads.countViews('video')).toBe(1);
  expect(await getRemainingQuota(user)).toBe(39);
});

test('the analysis runs during the ad, and Result opens when the ad ends', async () => {
  const { phone } = await launchOnIdentify();
  phone.ads.videoDurationMs = Infinity;
  await chooseLibraryPhoto(phone, 'edible');
  await screen.findByText('Almost there…', { includeHiddenElements: true });

  act(() => phone.ads.finishVideo());

  expect(await findHeading('Saffron milk cap')).toBeVisible();
});

test('the analysis proceeds when the ad fails to load', async () => {
  const { phone } = await launchOnIdentify();
  phone.ads.loadBehavior = 'fail';

  await chooseLibraryPhoto(phone, 'edible');

  expect(await findHeading('Saffron milk cap')).toBeVisible();
});

test('the last analysis of the day survives a lost upload response, with no second ad', async () => {
  const { phone, user } = await launchOnIdentify();
  await consumeQuota(user, 39);
  dropResponsesFromNextUpload(phone);
  await chooseLibraryPhoto(phone, 'deadly');
  await findHeading('Needs internet');

  phone.network.isDroppingResponses = false;
  await pressButton('Try again');

  expect(await findHeading('Death cap')).toBeVisible();
  expect(phone.ads.countViews('video')).toBe(1);
});

test('an unfinished analysis survives a restart, with no second ad or charge', async () => {
  const { phone, user } = await launchOnIdentify();
  phone.ads.videoDurationMs = Infinity;
  await chooseLibraryPhoto(phone, 'edible');
  await screen.findByRole('button', { name: 'Close ad' });

  await restartApp(phone);
  await pressButton(/^Try again/);

  expect(await findHeading('Saffron milk cap')).toBeVisible();
  expect(phone.ads.countViews('video')).toBe(1);
  expect(await getRemainingQuota(user)).toBe(39);
});

test('only photo B shows when the result of photo A arrives last', async () => {
  const { phone, user } = await launchOnIdentify();
  await chooseLibraryPhoto(phone, 'slow');
  await findHeading('Looking at your photo…');
  await pressButton('Back');

  await chooseLibraryPhoto(phone, 'deadly');
  await findHeading('Death cap');
  await waitFor(async () => {
    const { data } = await user.api.get('/analyses');
    expect(data.items).toMatchObject([{ status: 'done' }, { status: 'done' }]);
  });

  expect(screen.getByRole('heading', { name: 'Death cap' })).toBeVisible();
  expect(screen.queryByText('Boletus edulis')).toBeNull();
});

test('a photo chosen offline is kept across a restart and identified with signal', async () => {
  const { phone } = await launchOnIdentify();
  setOnline(phone, false);
  await screen.findByText('Needs internet');
  await chooseLibraryPhoto(phone, 'edible');
  await findHeading('1 photo waiting');
  await restartApp(phone);

  setOnline(phone, true);
  await pressButton(/^Identify now/);

  expect(await findHeading('Saffron milk cap')).toBeVisible();
  expect(phone.ads.countViews('video')).toBe(1);
});

test('an open analysis continues by itself when the connection returns', async () => {
  const { phone } = await launchOnIdentify();
  setOnline(phone, false);
  await chooseLibraryPhoto(phone, 'edible');
  await pressButton(/^Waiting for signal/);
  await findHeading('Needs internet');

  setOnline(phone, true);

  expect(await findHeading('Saffron milk cap')).toBeVisible();
});

test('Retry of a failed analysis starts a new one, with no ad and no charge', async () => {
  const { phone, user } = await launchOnIdentify();
  await chooseLibraryPhoto(phone, 'unavailable');
  await findHeading('Identifying is unavailable right now');

  await pressButton('Retry');

  await waitFor(async () => {
    const { data } = await user.api.get('/analyses');
    expect(data.items).toMatchObject([{ status: 'failed' }, { status: 'failed' }]);
  });
  expect(phone.ads.countViews('video')).toBe(1);
  expect(await getRemainingQuota(user)).toBe(40);
});

test('a JPEG cut to 200 bytes gets a clear message and costs no quota', async () => {
  const { phone, user } = await launchOnIdentify();
  const truncatedJpeg = readPhotoFixture('edible').subarray(0, 200);
  phone.photos.libraryPhotoUri = `data:image/jpeg;base64,${truncatedJpeg.toString('base64')}`;

  await pressButton('Library');

  expect(await findHeading('This photo is damaged')).toBeVisible();
  expect(await getRemainingQuota(user)).toBe(40);
});

test('discarding a waiting photo deletes its file', async () => {
  const { phone } = await launchOnIdentify();
  setOnline(phone, false);
  await chooseLibraryPhoto(phone, 'edible');

  await pressButton('Discard photo');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByText('1 photo waiting')).toBeNull());
  expect(phone.photos.uriByFileName.size).toBe(0);
});
