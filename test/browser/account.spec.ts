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

test('Settings leads through the account screens to its deletion', async ({ page }) => {
  const name = 'Maria Montserrat Puigdomènech';
  await openApp(page, await createAccount(page, name));
  await page.getByRole('heading', { name }).waitFor();
  await checkScreen(page, 'profile');
  await pressButton(page, 'Settings');
  await checkScreen(page, 'settings');
  await pressButton(page, 'Change name');
  await page.getByLabel('What should friends call you?').fill('Montse');
  await pressButton(page, 'Back');
  await checkScreen(page, 'change-name-discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Recovery code');
  await checkScreen(page, 'recovery-code');
  await pressButton(page, 'Make a recovery code');
  await page.getByText('Your recovery code').waitFor();
  await checkScreen(page, 'recovery-code-created');
  await pressButton(page, 'I have saved it');
  await pressButton(page, 'Privacy');
  await checkScreen(page, 'privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await checkScreen(page, 'delete-account');
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('a refused token leads to account recovery', async ({ page }) => {
  await openApp(page, { ...(await createAccount(page)), token: 'revoked' });
  await page.getByText('This phone is signed out').waitFor();
  await checkScreen(page, 'signed-out');

  await pressButton(page, 'I have a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill('aaaa aaaa aaaa aaaa aaaa aaaa');
  await pressButton(page, /^Recover$/);

  await expect(page.getByText('That code doesn’t match an account')).toBeVisible();
  await checkScreen(page, 'recover-account');
});
