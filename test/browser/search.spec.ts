import { randomUUID } from 'node:crypto';
import { expect, type Page, test } from '@playwright/test';
import { apiUrl, checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

const SPOTS = [
  { name: 'Picnic clearing', note: '', lat: 42.58, lon: 1.5 },
  { name: 'Pine ridge', note: 'North side, under the old pines', lat: 42.565, lon: 1.54 },
];

async function openSearch(page: Page) {
  const credentials = await createAccount(page);
  for (const spot of SPOTS) {
    await page.request.put(`${apiUrl}/spots/${randomUUID()}`, {
      headers: { authorization: `Bearer ${credentials.token}` },
      data: { ...spot, source: 'map' },
    });
  }
  await openApp(page, credentials, 'Map');
  await pressButton(page, 'Search');
  return page.getByLabel('Search the map');
}

test('search lists spots and places, and explains when it cannot', async ({ page, context }) => {
  const field = await openSearch(page);
  await expect(field).toBeFocused();
  await checkScreen(page, 'search-start');

  const states = [
    ['pi', 'Pic de Casamanya', 'search-results'],
    ['zzzzqq', 'Nothing found', 'search-nothing-found'],
    ['91.2, 10.4', 'Those coordinates are out of range', 'search-out-of-range'],
  ] as const;
  for (const [text, expectedText, screenName] of states) {
    await field.fill(text);
    await expect(page.getByText(expectedText)).toBeVisible();
    await checkScreen(page, screenName);
  }

  await context.setOffline(true);
  await field.fill('pine');
  await expect(page.getByText('Needs internet')).toBeVisible();
  await checkScreen(page, 'search-offline');
});

test('typed coordinates open the point card and become a recent search', async ({ page }) => {
  const field = await openSearch(page);
  await field.pressSequentially('42.1, -3.5');
  await checkScreen(page, 'search-coordinates');

  await field.press('Enter');
  await expect(page.getByRole('button', { name: 'Save spot' })).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Search');

  await expect(page.getByRole('button', { name: /42.10000, -3.50000/ })).toBeVisible();
  await checkScreen(page, 'search-recent');
});
