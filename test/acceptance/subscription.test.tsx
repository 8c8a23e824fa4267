import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/app';
import { createFakeReceipt } from '../../dev/fakes/fake-receipt';
import {
  createSignedInPhone,
  createUser,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';

const PRO_TITLE = 'You have Pinecap Pro';
const PRO_ROW_TEXT = 'Pinecap Pro is active';

async function openSubscription(existingPhone?: FakeServices): Promise<FakeServices> {
  const phone = existingPhone ?? (await createSignedInPhone()).phone;
  await launchApp(phone);
  await openTab('Profile');
  await pressButton(/^Subscription/);
  await screen.findByText('€19.99 / year');
  return phone;
}

test('the trial of the chosen plan makes the account Pro', async () => {
  await openSubscription();

  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  expect(screen.getByText(/^Free for 7 days, then €2.99 a month/)).toBeVisible();
  await pressButton('Start free trial');

  expect(await screen.findByText(/^Monthly plan. Free until/)).toBeVisible();
});

test('there is no trial when the store refuses it', async () => {
  const { phone } = await createSignedInPhone();
  phone.billing.isTrialEligible = false;

  await openSubscription(phone);

  expect(screen.queryByText(/trial/)).toBeNull();
});

test('there is no second trial for an account', async () => {
  const { phone, user } = await createSignedInPhone();
  const receipt = createFakeReceipt('monthly', true, new Date('2020-10-01'));
  await user.api.post('/purchases', { store: 'app_store', receipt });

  await openSubscription(phone);

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  expect(screen.queryByText(/trial/)).toBeNull();
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
  ['already_owned', 'Your store account already has Pro'],
] as const)('a purchase that ends as %s shows "%s"', async (status, expectedTitle) => {
  const phone = await openSubscription();
  phone.billing.purchaseStatus = status;

  await pressButton('Start free trial');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('a pending purchase grants Pro once it is paid', async () => {
  const phone = await openSubscription();
  phone.billing.purchaseStatus = 'pending';
  await pressButton('Start free trial');
  await screen.findByText('Waiting for your payment');

  act(() => phone.billing.completePendingPurchases());

  expect(await screen.findByText(PRO_TITLE)).toBeVisible();
});

test('a purchase that never reached the server is acknowledged only at the next start', async () => {
  const phone = await openSubscription();
  phone.network.isDroppingRequests = true;
  await pressButton('Start free trial');
  await screen.findByText('We couldn’t confirm your purchase yet');
  expect(phone.billing.purchases).toMatchObject([{ isAcknowledged: false }]);

  phone.network.isDroppingRequests = false;
  await restartApp(phone);

  expect(await screen.findByText(PRO_ROW_TEXT)).toBeVisible();
  await waitFor(() => expect(phone.billing.purchases).toMatchObject([{ isAcknowledged: true }]));
});

test('the purchase of another account moves only on Restore', async () => {
  const { phone } = await createSignedInPhone();
  await phone.billing.purchaseOffer({ plan: 'yearly', hasTrial: false });
  const { receipt } = phone.billing.purchases[0]!;
  await (await createUser()).api.post('/purchases', { store: 'google_play', receipt });
  await openSubscription(phone);
  await pressButton('Start free trial');
  await screen.findByText('Your store account already has Pro');

  await pressButton(/^Restore$/);

  expect(await screen.findByText(PRO_TITLE)).toBeVisible();
});

test('Restore says when there is no purchase', async () => {
  await openSubscription();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

test('field case: a subscriber who starts the app in airplane mode is still Pro', async () => {
  const phone = await openSubscription();
  await pressButton('Start free trial');
  await screen.findByText(PRO_TITLE);

  setOnline(phone, false);
  await restartApp(phone);

  expect(screen.getByText(PRO_ROW_TEXT)).toBeVisible();
});
