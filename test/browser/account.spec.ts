import { expect, test } from '@playwright/test';
import { checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

test('a new user starts with a name', async ({ page, context }) => {
  await openApp(page);
  await page.getByLabel('What should friends call you?').fill('Ana');
  await checkScreen(page, 'onboarding');
  await context.setOffline(true);
  await checkScreen(page, 'onboarding-offline');
  await context.setOffline(false);

  await pressButton(page, 'Start');

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('Profile holds the longest name', async ({ page }) => {
  const name = 'Maria Montserrat Puigdomènech';
  await openApp(page, await createAccount(page, name));

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await checkScreen(page, 'profile');
});
