import type { Credentials } from '@pinecap/contracts/accounts';
import { expect, type Page, test } from '@playwright/test';
import { apiUrl, checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

/** Creates an account that the test logins Marc and Júlia have added. */
async function createAccountWithFriends(page: Page): Promise<Credentials> {
  const credentials = await createAccount(page);
  const logins: Credentials[] = await (await page.request.get(`${apiUrl}/dev/test-logins`)).json();
  for (const { token } of logins.filter(({ account }) => /Marc|Júlia/.test(account.name))) {
    await page.request.post(`${apiUrl}/friends`, {
      headers: { authorization: `Bearer ${token}` },
      data: { friendCode: credentials.account.friendCode },
    });
  }
  return credentials;
}

test('a user adds, visits and blocks friends', async ({ page }) => {
  const { account: maria } = await createAccount(page, 'Maria Montserrat Puigdomènech');
  await openApp(page, await createAccountWithFriends(page));
  await pressButton(page, /^Friends/);
  await expect(page.getByText('2 shared spots · 2 finds')).toBeVisible();
  await checkScreen(page, 'friends');
  await pressButton(page, 'Scan a code');
  await checkScreen(page, 'friends-scan');
  await pressButton(page, 'Back');
  await pressButton(page, /^Marc/);
  await expect(page.getByText('Saffron milk cap')).toBeVisible();
  await checkScreen(page, 'friend');
  await pressButton(page, 'Back');

  await page.getByLabel('Add by code').fill(maria.friendCode);
  await pressButton(page, /^Add$/);
  await pressButton(page, /^Maria/);
  await pressButton(page, 'More options');
  await checkScreen(page, 'friend-menu');
  await pressButton(page, /^Block Maria/);
  await checkScreen(page, 'friend-block');
  await pressButton(page, /^Block$/);

  await expect(page.getByRole('heading', { name: 'Your friends' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Blocked/);
  await expect(page.getByRole('button', { name: maria.name })).toBeVisible();
  await checkScreen(page, 'friends-blocked');
});

test('a user browses finds and the wall', async ({ page }) => {
  await openApp(page, await createAccountWithFriends(page));
  await pressButton(page, /^Finds/);
  await expect(page.getByText('Saffron milk cap')).toBeVisible();
  await checkScreen(page, 'finds');
  await pressButton(page, /^Saffron milk cap/);
  await checkScreen(page, 'find');
  await pressButton(page, 'More options');
  await pressButton(page, /^Report this find/);
  await checkScreen(page, 'find-report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'See all');
  await checkScreen(page, 'finds-wall');
  await pressButton(page, /^Coll d’Ordino/);

  await expect(page.getByRole('button', { name: 'Save as spot' })).toBeVisible();
  await checkScreen(page, 'finds-wall-spot');
});

test('a user posts a library photo', async ({ page }) => {
  await openApp(page, await createAccount(page));
  await pressButton(page, /^Finds/);
  await page.getByRole('tab', { name: 'My finds' }).click();
  await checkScreen(page, 'finds-empty');
  await pressButton(page, 'Post');
  await checkScreen(page, 'find-form-empty');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (await fileChooser).setFiles('test/fixtures/photos/edible.jpg');
  await page.getByLabel('Species').fill('saffron');
  await checkScreen(page, 'find-form-suggestions');
  await pressButton(page, /Lactarius deliciosus/);
  await page.getByRole('radio', { name: 'Here' }).click();
  await expect(page.getByText('42.55600, 1.54500')).toBeVisible();
  await page.getByRole('radio', { name: /^Everyone/ }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'find-form');
  await pressButton(page, 'Post find');

  await expect(page.getByRole('button', { name: /Saffron.*Only me/ })).toBeVisible();
});

test('a developer switches to a test login and back', async ({ page }) => {
  await openApp(page, await createAccount(page, 'Laia'));
  await page.goto(`${page.url()}&link=pinecap://friends/V5JA7KD3`);
  await expect(page.getByText('Add Pere as a friend?')).toBeVisible();
  await checkScreen(page, 'friends-invitation');
  await pressButton(page, 'Not now');
  await page.goto('/');

  await pressButton(page, 'Test logins');
  await checkScreen(page, 'friends-test-logins');
  await page.getByRole('radio', { name: /^Marc/ }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await pressButton(page, 'Test logins');
  await page.getByRole('radio', { name: /^Laia/ }).click();

  await expect(page.getByRole('heading', { name: 'Laia' })).toBeVisible();
});
