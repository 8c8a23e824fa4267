import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  launchSignedInApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';

const WARNING = 'Never eat a mushroom on the app’s word alone.';

async function openGuide(): Promise<void> {
  await openTab('Identify');
  await pressButton(/Species guide/);
}

async function openSpecies(scientific: string): Promise<void> {
  await openGuide();
  await enterText('Search by name', scientific);
  await screen.findByText('1 species');
  fireEvent.press(screen.getByText(scientific));
  await screen.findByText('How to recognise it');
}

test('the guide finds a species by its synonym', async () => {
  await launchSignedInApp();
  await openGuide();

  await enterText('Search by name', 'lepista nuda');

  expect(await screen.findByText('Wood blewit')).toBeOnTheScreen();
});

test('the edible filter hides a deadly species and says why nothing is found', async () => {
  await launchSignedInApp();
  await openGuide();
  await enterText('Search by name', 'phalloides');

  fireEvent.press(screen.getByRole('radio', { name: 'Listed as edible' }));

  expect(await screen.findByText(/filter hides them/)).toBeOnTheScreen();
  expect(screen.queryByText('Death cap')).toBeNull();
});

test('a species that is toxic raw says so with its tag and the warning', async () => {
  await launchSignedInApp();

  await openSpecies('Amanita rubescens');

  expect(screen.getByText('Species listed as edible')).toBeOnTheScreen();
  expect(screen.getByText(/^Toxic raw/)).toBeOnTheScreen();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('a lookalike opens a comparison with the features of both species', async () => {
  await launchSignedInApp();
  await openSpecies('Kuehneromyces mutabilis');

  fireEvent.press(screen.getByText('Galerina marginata'));

  expect(await screen.findByText('How to tell them apart')).toBeOnTheScreen();
  expect(screen.getByText(/^With a ring, and small dark scales/)).toBeOnTheScreen();
  expect(screen.getByText(/^With a thin ring that often vanishes/)).toBeOnTheScreen();
});

test('a page that was never opened is readable offline after one load and a restart', async () => {
  const { phone } = await launchSignedInApp();
  await openGuide();
  await screen.findByText('Learn these first');
  setOnline(phone, false);
  await restartApp(phone);

  await openSpecies('Cortinarius orellanus');

  expect(screen.getByText(/Destroys the kidneys/)).toBeOnTheScreen();
});

test('a guide first opened offline loads by itself when the signal returns', async () => {
  const { phone } = await launchSignedInApp();
  setOnline(phone, false);
  await openGuide();
  await screen.findByText(/load by itself/);

  setOnline(phone, true);

  expect(await screen.findByText('Death cap')).toBeOnTheScreen();
});
