import { randomInt, randomUUID } from 'node:crypto';
import { saveCredentials } from '@pinecap/mobile/shared/session';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createSignedInPhone,
  createUser,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from './support/app-driver';

const ALERT_TEXT = 'Saffron milk caps may be out tomorrow';

/** Creates a phone in a grid cell that no other test uses. */
async function createForager() {
  const { phone, user } = await createSignedInPhone();
  const point = { lat: randomInt(100, 600) / 10 + 0.0512, lon: randomInt(1700) / 10 + 0.0512 };
  phone.location.position = point;
  const getAccount = async () => (await user.api.get('/accounts/me')).data;
  return {
    phone,
    user,
    point,
    getAccount,
    saveSpot: () =>
      user.api.put(`/spots/${randomUUID()}`, {
        name: 'Pine ridge',
        note: '',
        source: 'map',
        ...point,
      }),
    waitForPosition: () => waitFor(async () => expect((await getAccount()).lastLat).not.toBeNull()),
    waitForTokenCount: (expectedCount: number) =>
      waitFor(async () =>
        expect((await user.api.get('/test/push-tokens')).data).toHaveLength(expectedCount),
      ),
    /** Returns the pushes of the evening of `date`. */
    runJob: async (date: string, minCelsius = 6) =>
      (await user.api.post('/test/alert-runs', { time: `${date}T18:00+02:00`, point, minCelsius }))
        .data,
  };
}
type Forager = Awaited<ReturnType<typeof createForager>>;

const findSwitch = () => screen.findByRole('switch', { name: /milk cap alerts/, disabled: false });

async function launchAndPressSwitch({ phone }: Forager): Promise<void> {
  await launchApp(phone);
  await openTab('Profile');
  await pressButton(/^Settings/);
  fireEvent.press(await findSwitch());
}

async function launchWithAlertsOn(): Promise<Forager> {
  const forager = await createForager();
  await launchAndPressSwitch(forager);
  await forager.waitForTokenCount(1);
  await forager.waitForPosition();
  return forager;
}

function returnToApp(): void {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

test('acceptance check 9: two consecutive October evenings send exactly one push', async () => {
  const { phone, runJob } = await launchWithAlertsOn();

  const pushes = [...(await runJob('2099-10-15')), ...(await runJob('2099-10-16'))];

  expect(pushes).toMatchObject([{ token: phone.notifications.pushToken, title: ALERT_TEXT }]);
});

test('acceptance check 10: a forecast of -2 °C sends no push', async () => {
  const { runJob } = await launchWithAlertsOn();

  expect(await runJob('2099-10-15', -2)).toEqual([]);
});

test('the position leaves the phone rounded to 0.01°', async () => {
  const forager = await createForager();
  forager.phone.location.position = { lat: 42.55631, lon: 1.53318 };
  const patchSpy = jest.spyOn(forager.phone.api, 'patch');

  await launchAndPressSwitch(forager);

  expect(await screen.findByText('About 10 km around 42.56, 1.53')).toBeVisible();
  expect(patchSpy.mock.calls.map(([, body]) => body)).toEqual([
    { alertsOn: true },
    { lastLat: 42.56, lastLon: 1.53 },
  ]);
});

test('switching off erases the position and the push token', async () => {
  const { getAccount, waitForTokenCount } = await launchWithAlertsOn();

  fireEvent.press(await findSwitch());

  await waitForTokenCount(0);
  expect(await getAccount()).toMatchObject({ alertsOn: false, lastLat: null, lastLon: null });
});

test('denied notifications leave the switch off and link to the system settings', async () => {
  const forager = await createForager();
  forager.phone.notifications.promptResponse = 'blocked';
  await launchAndPressSwitch(forager);

  await pressButton('Open settings');

  expect(await findSwitch()).not.toBeChecked();
  expect(forager.phone.system.settingsOpenCount).toBe(1);
});

test('a permission revoked later is noticed on the return to the app', async () => {
  const { phone } = await launchWithAlertsOn();

  phone.notifications.permission = 'blocked';
  returnToApp();

  expect(await screen.findByText('Notifications are off')).toBeVisible();
});

test('a failed registration is shown and can be retried', async () => {
  const forager = await createForager();
  forager.phone.notifications.pushToken = null;
  await launchAndPressSwitch(forager);
  await screen.findByText('This phone isn’t set up for alerts yet');

  forager.phone.notifications.pushToken = randomUUID();
  await pressButton('Retry');

  await forager.waitForTokenCount(1);
});

test('with location denied, the newest spot is the area', async () => {
  const forager = await createForager();
  forager.phone.location.permission = 'blocked';
  await forager.saveSpot();

  await launchAndPressSwitch(forager);

  expect(await screen.findByText('Watching Pine ridge')).toBeVisible();
});

test('with neither location nor a spot, Settings says what is needed', async () => {
  const forager = await createForager();
  forager.phone.location.permission = 'blocked';

  await launchAndPressSwitch(forager);

  expect(await screen.findByText('Turn on location for Pinecap, or save a spot.')).toBeVisible();
});

test('the switch says so when the deployment cannot send alerts', async () => {
  const { phone } = await createForager();
  phone.api.interceptors.response.use((response) =>
    response.config.url === '/alerts/status' ? { ...response, data: { platforms: [] } } : response,
  );
  await launchApp(phone);

  await openTab('Profile');
  await pressButton(/^Settings/);

  expect(await screen.findByRole('switch', { name: /Alerts are unavailable/ })).toBeDisabled();
});

test('field case: after another account replaces it, the old account sends the phone no push', async () => {
  const { phone, runJob, waitForTokenCount } = await launchWithAlertsOn();

  await saveCredentials(phone.secureStorage, (await createUser('Marc')).credentials);
  await restartApp(phone);

  await waitForTokenCount(0);
  expect(await runJob('2099-10-15')).toEqual([]);
});

test('a tap on the notification opens Conditions from a cold start', async () => {
  const { phone, saveSpot } = await createForager();
  await saveSpot();

  phone.notifications.emitTap();
  await launchApp(phone);

  expect(await screen.findByText('Total 42.2 mm')).toBeVisible();
  expect(screen.getByText('Low 6.4 °C')).toBeVisible();
});

test('Conditions uses the units of the phone', async () => {
  const { phone, saveSpot } = await createForager();
  phone.system.locale.unitSystem = 'imperial';
  await saveSpot();
  await launchApp(phone);

  act(() => phone.notifications.emitTap());

  expect(await screen.findByText('1.18 in needed')).toBeVisible();
  expect(screen.getByText('Needs over 32 °F')).toBeVisible();
});
