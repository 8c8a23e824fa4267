import { randomUUID } from 'node:crypto';
import { expect, type Page, test } from '@playwright/test';
import { apiUrl, checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

const MAP_LOAD_TIMEOUT_MS = 120_000;
const LONGEST_NAME = 'Old sheepfold above the second bend of the Casamanya streams';
const PINE_RIDGE = { name: 'Pine ridge', lat: 42.5643, lon: 1.5544 };
const SPOTS = [
  { name: LONGEST_NAME, lat: 42.53, lon: 1.6, sharedFriends: true, onWall: true },
  {
    name: 'Picnic clearing',
    note: 'Parasols along the fence',
    lat: 42.549,
    lon: 1.538,
    onWall: true,
  },
  {
    name: 'Stream bend',
    note: 'Chanterelles in the moss',
    lat: 42.5495,
    lon: 1.539,
    sharedFriends: true,
  },
  { ...PINE_RIDGE, note: 'North side, under the old pines' },
];

async function openAppWithSpots(page: Page, tab: string) {
  const credentials = await createAccount(page);
  for (const spot of SPOTS) {
    await page.request.put(`${apiUrl}/spots/${randomUUID()}`, {
      headers: { Authorization: `Bearer ${credentials.token}` },
      data: { ...spot, source: 'gps' },
    });
  }
  await openApp(page, credentials, tab);
}

async function checkMapScreen(page: Page, screenName: string) {
  await expect(page.locator('canvas').last()).toHaveAttribute('aria-busy', 'false', {
    timeout: MAP_LOAD_TIMEOUT_MS,
  });
  await checkScreen(page, screenName);
}

async function chooseFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a(nother)? file$/);
  await (await fileChooser).setFiles(path);
}

test('a long press on the map saves a spot without a connection', async ({ page, context }) => {
  await openAppWithSpots(page, 'Map');
  await expect(page.getByRole('button', { name: 'Group of 2 spots' })).toBeVisible();

  await checkMapScreen(page, 'map');

  await page.mouse.click(120, 230, { delay: 1200 });
  await expect(page.getByRole('button', { name: 'Save spot' })).toBeVisible();
  await checkMapScreen(page, 'map-point-card');
  await pressButton(page, 'Save spot');
  await page.getByLabel('Name').fill('Mossy hollow');
  await checkMapScreen(page, 'spot-edit');
  await context.setOffline(true);
  await pressButton(page, /^Save$/);
  await pressButton(page, 'Pin: Mossy hollow');

  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await checkScreen(page, 'map-pin-card');
  await context.setOffline(false);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

test('Spots leads to Spot detail and to Go, which reports the arrival', async ({
  page,
  context,
}) => {
  await openAppWithSpots(page, 'Spots');
  await pressButton(page, 'Not now');
  await expect(page.getByText('1.2 km')).toBeVisible();
  await checkScreen(page, 'spots');

  await pressButton(page, PINE_RIDGE.name);
  await expect(page.getByRole('heading', { name: PINE_RIDGE.name })).toBeVisible();
  await checkMapScreen(page, 'spot-detail');
  await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'spot-detail-sharing');
  await page.getByRole('switch', { name: 'On the wall' }).click();
  await checkScreen(page, 'spot-wall-confirmation');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Go$/);
  await expect(page.getByText('40° NE')).toBeVisible();
  await checkMapScreen(page, 'go');
  await context.setGeolocation({ latitude: 42.56425, longitude: PINE_RIDGE.lon, accuracy: 5 });
  await expect(page.getByText('You’re here')).toBeVisible();
  await checkScreen(page, 'go-arrived');
});

test('a new account imports a GPX file and gets a warning for a weak fix', async ({
  page,
  context,
}) => {
  await context.setGeolocation({ latitude: 42.556, longitude: 1.545, accuracy: 900 });
  await openApp(page, await createAccount(page), 'Spots');
  await expect(page.getByText('No spots yet')).toBeVisible();
  await checkScreen(page, 'spots-empty');

  await pressButton(page, 'Import or export');
  await checkScreen(page, 'spots-gpx-menu');
  await pressButton(page, 'Import a GPX file');
  await chooseFile(page, 'test/fixtures/gpx/track-only.gpx');
  await expect(page.getByText('only a track')).toBeVisible();
  await checkScreen(page, 'spot-import-refused');
  await chooseFile(page, 'test/fixtures/gpx/invalid-waypoints.gpx');
  await checkScreen(page, 'spot-import-preview');
  await pressButton(page, 'Add 2 spots');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add here');
  await expect(page.getByText('Weak GPS signal: ±900 m')).toBeVisible();
  await checkScreen(page, 'spot-edit-weak-fix');
  await pressButton(page, 'Adjust on the map');
  await checkScreen(page, 'point-picker');
});
