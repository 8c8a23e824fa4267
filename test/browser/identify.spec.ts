import { readFile } from 'node:fs/promises';
import type { Analysis } from '@pinecap/contracts/analyses';
import { expect, type FileChooser, type Page, test } from '@playwright/test';
import sharp from 'sharp';
import { apiUrl, checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

function getFixturePath(scenario: string): string {
  return `test/fixtures/photos/${scenario}.jpg`;
}

async function choosePhoto(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (await fileChooser).setFiles(file);
}

function waitForHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a low-confidence result shows every warning, and takes a second photo', async ({ page }) => {
  await openApp(page, await createAccount(page), 'Identify');
  await expect(page.getByText('40 of 40 left today')).toBeVisible();
  await checkScreen(page, 'identify-first-use');

  await choosePhoto(page, getFixturePath('low-confidence'));
  await waitForHeading(page, 'Field mushroom');
  await checkScreen(page, 'result-low-confidence');
  if (test.info().project.name === 'regular') {
    const redCard = page.getByRole('group', { name: 'Dangerous lookalikes' });
    await expect(page.getByRole('img', { name: '45% confidence' })).toBeInViewport({ ratio: 1 });
    await expect(redCard.getByRole('button').first()).toBeInViewport({ ratio: 1 });
  }
  await page.getByRole('button', { name: 'Delete this result' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'result-candidates');

  await pressButton(page, 'Add a photo of the underside');
  await checkScreen(page, 'identify-add-photo');
  await pressButton(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await checkScreen(page, 'camera');
  await pressButton(page, 'Take photo');
  await waitForHeading(page, 'Sharp and well lit?');
  await checkScreen(page, 'camera-review');
  await pressButton(page, 'Use photo');

  await expect(page.getByText('Most likely, from 2 photos')).toBeVisible();
});

test('photos saved offline survive a reload and are identified later', async ({
  page,
  context,
}) => {
  await openApp(page, await createAccount(page), 'Identify');
  await expect(page.getByText('40 of 40 left today')).toBeVisible();
  await context.setOffline(true);
  await choosePhoto(page, getFixturePath('deadly'));
  await waitForHeading(page, '1 photo waiting');
  await choosePhoto(page, getFixturePath('no-mushroom'));
  await waitForHeading(page, '2 photos waiting');
  await checkScreen(page, 'identify-offline');
  await pressButton(page, 'Waiting for signal');
  await waitForHeading(page, 'Needs internet');
  await checkScreen(page, 'identify-photo-kept');
  await pressButton(page, 'Think someone ate it?');
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await checkScreen(page, 'poisoning-help');

  await context.setOffline(false);
  await page.reload();
  await pressButton(page, 'Identify now');
  await waitForHeading(page, 'Death cap');
  await checkScreen(page, 'result-deadly');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Identify now');
  await waitForHeading(page, 'No mushroom found');
  await checkScreen(page, 'result-no-mushroom');
  await pressButton(page, /^Back$/);

  await expect(page.getByText('39 of 40 left today')).toBeVisible();
  await checkScreen(page, 'identify');
  await pressButton(page, 'History');
  await checkScreen(page, 'identify-history');
});

test('a truncated photo is refused, and a sideways one is uploaded upright', async ({ page }) => {
  const credentials = await createAccount(page);
  const headers = { Authorization: `Bearer ${credentials.token}` };
  const jpeg = await readFile(getFixturePath('edible'));
  const sidewaysJpeg = await sharp(jpeg)
    .rotate(-90)
    .resize(2000, 1500, { fit: 'fill' })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg' };
  await openApp(page, credentials, 'Identify');

  await choosePhoto(page, { ...file, buffer: jpeg.subarray(0, 200) });
  await expect(page.getByText('That photo couldn’t be opened')).toBeVisible();
  await choosePhoto(page, { ...file, buffer: sidewaysJpeg });
  await waitForHeading(page, 'Saffron milk cap');
  await checkScreen(page, 'result-edible');

  const listResponse = await page.request.get(`${apiUrl}/analyses`, { headers });
  const [analysis]: Analysis[] = (await listResponse.json()).items;
  const photoResponse = await page.request.get(apiUrl + analysis!.photoUrl, { headers });
  const metadata = await sharp(await photoResponse.body()).metadata();
  expect(metadata).toMatchObject({ width: 960, height: 1280 });
});
