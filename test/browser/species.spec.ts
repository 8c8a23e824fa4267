import { expect, type Page, test } from '@playwright/test';
import { checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

async function openGuide(page: Page): Promise<void> {
  await openApp(page, await createAccount(page), 'Identify');
  await pressButton(page, 'Species guide');
  await expect(page.getByRole('heading', { name: /^\d+ species$/ })).toBeVisible();
}

test('the guide filters and searches its species', async ({ page }) => {
  await openGuide(page);
  await checkScreen(page, 'species-guide');

  await page.getByRole('radio', { name: 'Deadly' }).click();
  await checkScreen(page, 'species-guide-deadly');
  await page.getByLabel('Search by name').fill('porcini');
  await checkScreen(page, 'species-guide-empty');
  await pressButton(page, 'Remove the filter');

  await expect(page.getByRole('button', { name: /Penny bun/ })).toBeVisible();
});

test('a species page leads to a comparison and to its deadly lookalike', async ({ page }) => {
  await openGuide(page);
  await page.getByLabel('Search by name').fill('saffron milkcap');
  await pressButton(page, /^Saffron milk cap/);
  await checkScreen(page, 'species');
  await page.getByText('Season', { exact: true }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'species-features');

  await pressButton(page, /^Brown rollrim/);
  await checkScreen(page, 'species-comparison');
  await page.getByRole('heading', { name: 'Season' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'species-comparison-features');
  await pressButton(page, /^Brown rollrim/);

  await expect(page.getByRole('button', { name: 'Think someone ate it?' }).last()).toBeVisible();
  await checkScreen(page, 'species-deadly');
});
