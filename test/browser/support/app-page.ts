import { AxeBuilder } from '@axe-core/playwright';
import type { Credentials } from '@pinecap/contracts/accounts';
import { expect, type Page, test } from '@playwright/test';

export const apiUrl = process.env.TEST_API_URL!;

const RENDER_DELAY_MS = 400;

/** Opens the preview as a new install, or signed in with `credentials` on the tab `lastTab`. */
export async function openApp(
  page: Page,
  credentials?: Credentials,
  lastTab = 'Profile',
): Promise<void> {
  const storedValues: Record<string, string> = { apiUrl };
  if (credentials) {
    storedValues['credentials.v1'] = JSON.stringify(credentials);
    storedValues[`v1/account/${credentials.account.id}/preferences/lastTab`] =
      JSON.stringify(lastTab);
  }
  await page.addInitScript((values) => {
    if (localStorage.length === 0) Object.assign(localStorage, values);
  }, storedValues);
  await page.goto(`/?testLogins=off&fontScale=${test.info().project.metadata.fontScale ?? 1}`);
}

export async function createAccount(page: Page, name = 'Ana'): Promise<Credentials> {
  const response = await page.request.post(`${apiUrl}/accounts`, {
    data: { name, timeZone: 'Europe/Andorra' },
  });
  return response.json();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Saves a screenshot in test-results/screenshots and asserts no serious accessibility finding. */
export async function checkScreen(page: Page, screenName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `test-results/screenshots/${test.info().project.name}/${screenName}.png`,
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // This rule concerns scrolling with a desktop keyboard, which the phone app does not have.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
  expect.soft(seriousFindings).toEqual([]);
}
