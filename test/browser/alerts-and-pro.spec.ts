import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { apiUrl, checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

test('a forager switches alerts on and reads the conditions', async ({ page }) => {
  const credentials = await createAccount(page);
  await page.request.put(`${apiUrl}/spots/${randomUUID()}`, {
    headers: { authorization: `Bearer ${credentials.token}` },
    data: { name: 'Pine ridge', note: '', lat: 42.556, lon: 1.533, source: 'map' },
  });
  await openApp(page, credentials);

  await pressButton(page, /^Settings/);
  await page.getByRole('switch', { name: /milk cap alerts/ }).click();
  await expect(page.getByText('Watching Pine ridge')).toBeVisible();
  await checkScreen(page, 'alerts-settings');

  await pressButton(page, /^Conditions/);
  await expect(page.getByText('30 mm needed')).toBeVisible();
  await checkScreen(page, 'conditions');
  await page.getByText(/^Low/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'conditions-forecast');
});

test('the free trial removes the banner', async ({ page }) => {
  const banner = page.getByText('Ad · Osier & Oak');
  await openApp(page, await createAccount(page));
  await expect(banner).toBeVisible();
  await checkScreen(page, 'ad-banner');

  await pressButton(page, /^Subscription/);
  await expect(page.getByText('€19.99 / year')).toBeVisible();
  await checkScreen(page, 'subscription');
  await pressButton(page, 'Start free trial');
  await expect(page.getByText(/^Yearly plan/)).toBeVisible();
  await checkScreen(page, 'subscription-active');

  await expect(banner).toHaveCount(0);
});

test('the app-open ad of the fourth launch can be reported', async ({ page }) => {
  await openApp(page, await createAccount(page));
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await page.evaluate(() => localStorage.setItem('v1/device/preferences/launchCount', '3'));
  await page.reload();
  await expect(page.getByText('Wake up in the forest')).toBeVisible();
  await checkScreen(page, 'ad-app-open');

  await pressButton(page, 'Report ad');
  await expect(page.getByText('Something else')).toBeVisible();
  await checkScreen(page, 'ad-report');
  await pressButton(page, 'Misleading or a scam');

  await expect(page.getByText('Wake up in the forest')).toHaveCount(0);
});
