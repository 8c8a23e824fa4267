import { expect, test } from '@playwright/test';
import { checkScreen, createAccount, openApp, pressButton } from './support/app-page.ts';

const TILES_TIMEOUT_MS = 120_000;

test('the map shows its layers, the readout and the hours of sun', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 42.5585, longitude: 1.5385 });
  await openApp(page, await createAccount(page), 'Map');
  const readout = page.getByRole('button', { name: /^Elevation: \d/ });
  await expect(readout).toBeVisible();
  await expect(page.locator('canvas')).toHaveAttribute('aria-busy', 'false', {
    timeout: TILES_TIMEOUT_MS,
  });
  await checkScreen(page, 'layers-map');

  await readout.click();
  await expect(page.getByText('Counts the shadows of ridges')).toBeVisible();
  await page.getByRole('slider', { name: 'Time of day' }).click();
  await expect(page.getByText(/^(Sun|Shade) at 1[12]:\d0$/)).toBeVisible();
  await checkScreen(page, 'layers-sunlight');
  await pressButton(page, 'Close');

  await pressButton(page, 'Map layers');
  await checkScreen(page, 'layers-sheet');
  await page.getByRole('switch', { name: 'Contour lines' }).click();
  await pressButton(page, 'Close');

  await expect(readout).toBeHidden();
});

test('the map says that it has no data in Canada', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 51.18, longitude: -115.57 });
  await openApp(page, await createAccount(page), 'Map');

  await expect(page.getByText('No data in this region')).toBeVisible();
  await expect(page.getByText('No elevation data here')).toBeVisible();
  await checkScreen(page, 'layers-no-data');
});
