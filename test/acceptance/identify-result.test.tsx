import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton, restartApp, setOnline } from './support/app-driver';
import {
  chooseLibraryPhoto,
  findHeading,
  getRemainingQuota,
  launchOnIdentify,
} from './support/identify-driver';

const BANNER = 'Low confidence. Do not rely on this result.';
const WARNING = 'Never eat a mushroom on the app’s word alone.';
const EDIBLE_TAG = 'Species listed as edible';
const RUNNER_UP = 'Your photo could also be this species';

async function launchOnResult(scenario: string) {
  const { phone, user } = await launchOnIdentify();
  await chooseLibraryPhoto(phone, scenario);
  await screen.findByText('Delete this result');
  return { phone, user };
}

function getRedCard() {
  return screen.getByLabelText('Dangerous lookalikes');
}

test('acceptance check 6: a 45% result shows the banner, the warning and the red lookalike', async () => {
  await launchOnResult('low-confidence');

  expect(screen.getByLabelText('45% confidence')).toBeVisible();
  expect(screen.getByText(BANNER)).toBeVisible();
  expect(screen.getByText(WARNING)).toBeVisible();
  expect(getRedCard()).toHaveStyle({ borderColor: '#B3261E' });
  expect(within(getRedCard()).getByText('Destroying angel')).toBeVisible();
});

test('a field mushroom at 45% has no edible tag, and says why', async () => {
  await launchOnResult('low-confidence');

  expect(screen.queryByText(EDIBLE_TAG)).toBeNull();
  expect(screen.getByText('Edibility unknown')).toBeVisible();
  expect(screen.getByText('The match is too uncertain to say more.')).toBeVisible();
});

test('a dangerous runner-up removes the edible tag of a confident match', async () => {
  await launchOnResult('dangerous-runner-up');

  expect(screen.queryByText(EDIBLE_TAG)).toBeNull();
  expect(screen.getByText('Your photo could also be a poisonous species.')).toBeVisible();
  expect(within(getRedCard()).getByText(RUNNER_UP)).toBeVisible();
});

test('a puffball at 96% still shows the warning and deadly Amanitas', async () => {
  await launchOnResult('puffball');

  expect(screen.queryByText(BANNER)).toBeNull();
  expect(screen.getByText(WARNING)).toBeVisible();
  expect(within(getRedCard()).getByText('Amanita phalloides')).toBeVisible();
});

test('the other likely species show their percentages', async () => {
  await launchOnResult('low-confidence');

  expect(screen.getByRole('button', { name: '21%' })).toHaveTextContent(/Horse mushroom/);
});

test('a black frame shows "No mushroom found" with no species, and does not count', async () => {
  const { user } = await launchOnResult('no-mushroom');

  expect(await findHeading('No mushroom found')).toBeVisible();
  expect(screen.queryByText('Most likely')).toBeNull();
  expect(await getRemainingQuota(user)).toBe(40);
});

test('a photo of the underside is one more analysis with its own ad', async () => {
  const { phone, user } = await launchOnResult('low-confidence');

  await pressButton('Add a photo of the underside');
  await chooseLibraryPhoto(phone, 'underside');

  expect(await screen.findByText('Most likely, from 2 photos')).toBeVisible();
  expect(phone.ads.countViews('video')).toBe(2);
  expect(await getRemainingQuota(user)).toBe(38);
});

test('a photo saved offline can be the underside of another', async () => {
  const { phone } = await launchOnIdentify();
  setOnline(phone, false);
  await chooseLibraryPhoto(phone, 'underside');
  await findHeading('1 photo waiting');
  setOnline(phone, true);
  await chooseLibraryPhoto(phone, 'low-confidence');

  await pressButton('Add a photo of the underside');
  await pressButton(/^Use the photo saved/);

  expect(await screen.findByText('Most likely, from 2 photos')).toBeVisible();
});

test('only the photo of the last viewed result stays on the phone', async () => {
  const { phone } = await launchOnResult('no-mushroom');

  await chooseLibraryPhoto(phone, 'edible');
  await findHeading('Saffron milk cap');

  await waitFor(() => expect([...phone.photos.uriByFileName.keys()]).toEqual(['2.jpg']));
});

test.each(['Save spot here', 'Post as find'])('%s opens a form with the name', async (action) => {
  await launchOnResult('edible');

  await pressButton(action);

  expect(await screen.findByDisplayValue('Saffron milk cap')).toBeVisible();
});

test('History reopens a result offline after a restart', async () => {
  const { phone } = await launchOnResult('low-confidence');
  setOnline(phone, false);
  await restartApp(phone);

  await pressButton('History');
  await pressButton('Low confidence, 45%');

  expect(await screen.findByText(BANNER)).toBeVisible();
});

test('deleting from History refunds nothing', async () => {
  const { user } = await launchOnResult('edible');
  await pressButton('Back');
  await pressButton('History');

  await pressButton('Delete Saffron milk cap');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing identified yet')).toBeVisible();
  expect(await getRemainingQuota(user)).toBe(39);
});

test('the poisoning help dials the number of the region while offline', async () => {
  const { phone } = await launchOnIdentify();
  phone.system.locale = { ...phone.system.locale, regionCode: 'AU' };
  setOnline(phone, false);

  await pressButton('Think someone ate it?');
  await pressButton('Call 000');

  await waitFor(() => expect(phone.system.openedUrls).toEqual(['tel:000']));
});

test('the poisoning help gives the number when the device cannot call', async () => {
  const { phone } = await launchOnIdentify();
  jest.spyOn(phone.system, 'openUrl').mockRejectedValue(new Error('no app handles tel:'));

  await pressButton('Think someone ate it?');
  await pressButton('Call 112');

  expect(await screen.findByText('The call didn’t start. Dial 112 on any phone.')).toBeVisible();
});
