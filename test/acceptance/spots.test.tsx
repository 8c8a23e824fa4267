import { fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../../dev/fakes/app/documents';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';
import {
  createPhoneWithSpots,
  launchAppWithSpots,
  openSpotDetail,
  PINE_RIDGE,
  waitForServerSpots,
} from './support/spots-driver';

async function editNote(note: string): Promise<void> {
  await pressButton('Edit');
  await enterText('Note', note);
  await pressButton('Save');
  await screen.findByText(note);
}

async function pressSwitch(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

test('acceptance check 3: an edited and then deleted spot leaves the list and the map', async () => {
  const { user } = await launchAppWithSpots({});
  await screen.findByRole('button', { name: 'Pin: Pine ridge' });
  await openSpotDetail();

  await editNote('Under the old pines');
  await pressButton('Delete');
  await pressButton('Delete spot');

  expect(
    await screen.findByText('No spots yet — long-press the map or tap Add here'),
  ).toBeVisible();
  await openTab('Map');
  expect(screen.queryByRole('button', { name: 'Pin: Pine ridge' })).toBeNull();
  await waitForServerSpots(user, []);
});

test('an offline edit waits through a restart and syncs on reconnect', async () => {
  const { phone, user } = await launchAppWithSpots({});
  await openSpotDetail();
  setOnline(phone, false);
  await editNote('Saved without signal');
  await restartApp(phone);
  expect(await screen.findByText('Waiting to sync')).toBeVisible();

  setOnline(phone, true);

  await waitForServerSpots(user, [{ note: 'Saved without signal' }]);
});

test('a dropped request is sent again without any action', async () => {
  const { phone, user } = await launchAppWithSpots({});
  await openSpotDetail();
  phone.network.isDroppingRequests = true;
  await editNote('One bar');

  phone.network.isDroppingRequests = false;

  await waitForServerSpots(user, [{ note: 'One bar' }]);
});

test('an edit of a spot that was deleted elsewhere can be kept as a new spot', async () => {
  const { user } = await launchAppWithSpots({});
  await openSpotDetail();
  const { data: page } = await user.api.get('/spots');
  await user.api.delete(`/spots/${page.items[0].id}`);

  await editNote('Still good');
  await pressButton('Keep it as a new spot');

  await waitForServerSpots(user, [{ ...PINE_RIDGE, note: 'Still good' }]);
});

test('a blank name shows the allowed length', async () => {
  await launchAppWithSpots({});
  await openSpotDetail();
  await pressButton('Edit');

  await enterText('Name', '  ');
  await pressButton('Save');

  expect(await screen.findByText('Enter a name of 1 to 60 characters.')).toBeVisible();
});

test('the list searches notes, ignoring case and accents', async () => {
  await launchAppWithSpots({}, { name: 'Stream bend', note: 'Cèpes in the moss' });
  await openTab('Spots');

  await enterText('Search your spots', 'CEPES');

  expect(screen.getByText('Stream bend')).toBeVisible();
  expect(screen.queryByText('Pine ridge')).toBeNull();
});

test('the wall switch explains before it shares', async () => {
  const { user } = await launchAppWithSpots({});
  await openSpotDetail();

  await pressSwitch('On the wall');
  expect(screen.getByText(/Everyone on Pinecap will see the exact position/)).toBeVisible();
  await waitForServerSpots(user, [{ onWall: false }]);
  await pressButton('Show it to everyone');

  expect(await screen.findByRole('switch', { name: 'On the wall', checked: true })).toBeVisible();
  await waitForServerSpots(user, [{ onWall: true }]);
});

test('sharing cannot change offline', async () => {
  const { phone } = await launchAppWithSpots({ sharedFriends: true });
  await openSpotDetail();

  setOnline(phone, false);

  expect(screen.getAllByText('Needs internet')[0]).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Friends', checked: true })).toBeDisabled();
});

test('a spot does not look private after a sharing response is lost', async () => {
  const { phone } = await launchAppWithSpots({});
  await openSpotDetail();
  phone.network.isDroppingResponses = true;

  await pressSwitch('Friends');

  expect(await screen.findByText(/others may see this spot/)).toBeVisible();
  expect(screen.queryByText('Private')).toBeNull();
});

test('the message has the name, the coordinates and a map link, but not the note', async () => {
  const { phone } = await launchAppWithSpots({ note: 'Secret' });
  await openSpotDetail();

  await pressButton('Send in a message');

  expect(phone.system.sharedTexts).toEqual([
    'Pine ridge\n42.56430, 1.55440\nhttps://www.google.com/maps/search/?api=1&query=42.56430,1.55440',
  ]);
});

test('a spot exported on a German phone is imported with its name and position, as private', async () => {
  const locale = { regionCode: 'DE', timeZone: 'Europe/Berlin', unitSystem: 'metric' } as const;
  const spot = { ...PINE_RIDGE, name: 'Oak & Ash <2>' };
  const { phone: exporter } = await createPhoneWithSpots({ ...spot, onWall: true });
  const { phone: importer, user } = await createPhoneWithSpots();
  exporter.system.locale = locale;
  importer.system.locale = locale;
  await launchApp(exporter);
  await openTab('Spots');
  await pressButton('Import or export');
  await pressButton('Export all spots');
  const { fileName, text } = exporter.documents.sharedFiles[0]!;
  importer.documents.pickedFile = createPickedFile(fileName, text);

  await restartApp(importer);
  await openTab('Spots');
  await pressButton('Import or export');
  await pressButton('Import a GPX file');
  await pressButton('Choose a file');
  await pressButton('Add 1 spot');

  expect(await screen.findByLabelText('Added: 1')).toBeVisible();
  await waitForServerSpots(user, [{ ...spot, onWall: false }]);
});
