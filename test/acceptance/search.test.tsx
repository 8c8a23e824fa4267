import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import {
  createSignedInPhone,
  createUser,
  enterText,
  launchApp,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';

const FIELD_LABEL = 'Search the map';

type Setup = Awaited<ReturnType<typeof createSignedInPhone>>;

async function openSearch(prepare?: (setup: Setup) => unknown): Promise<Setup> {
  const setup = await createSignedInPhone();
  await prepare?.(setup);
  await launchApp(setup.phone);
  await pressButton('Search');
  await screen.findByLabelText(FIELD_LABEL);
  return setup;
}

async function typeCharacters(text: string): Promise<void> {
  for (let length = 1; length <= text.length; length++) {
    await enterText(FIELD_LABEL, text.slice(0, length));
  }
}

function createSpot(api: AxiosInstance, name: string, sharedFriends = false) {
  const spot = { name, note: '', lat: 42.6, lon: 1.5, source: 'map', sharedFriends };
  return api.put(`/spots/${randomUUID()}`, spot);
}

async function addFriendWithSpot({ user }: Setup, spotName: string) {
  const friend = await createUser('Marc');
  await user.api.post('/friends', { friendCode: friend.friendCode });
  await createSpot(friend.api, spotName, true);
}

describe('coordinates', () => {
  test('acceptance check 8: "42.1, -3.5" centres the map on that point', async () => {
    const { phone } = await openSearch();

    await enterText(FIELD_LABEL, '42.1, -3.5');

    expect(await screen.findByRole('button', { name: 'Save spot' })).toBeOnTheScreen();
    expect(phone.map.camera.center).toEqual({ lat: 42.1, lon: -3.5 });
  });

  test('typed coordinates are a row until Enter', async () => {
    const { phone } = await openSearch();

    await typeCharacters('42.1, -3.5');
    expect(screen.getByRole('button', { name: /42.10000, -3.50000/ })).toBeOnTheScreen();
    expect(phone.map.camera.center.lat).not.toBe(42.1);
    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');

    await waitFor(() => expect(phone.map.camera.center).toEqual({ lat: 42.1, lon: -3.5 }));
  });

  test.each([
    ['91.2, 10.4', /from −90 to 90/],
    ['https://maps.app.goo.gl/x7Yz', 'This shortened link holds no coordinates'],
  ])('%s is explained without a place search', async (text, expectedMessage) => {
    const { phone } = await openSearch();

    await enterText(FIELD_LABEL, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.geocoder.queries).toEqual([]);
  });
});

describe('names', () => {
  test("own spots come first, then friends' spots, then places", async () => {
    await openSearch(async (setup) => {
      await createSpot(setup.user.api, 'PÍNE ridge');
      await addFriendWithSpot(setup, 'Pine hollow');
    });

    await enterText(FIELD_LABEL, 'pine');

    await waitFor(() => {
      const titles = screen.getAllByText(/^p[ií]ne/i).map(({ props }) => props.children);
      expect(titles).toEqual(['PÍNE ridge', 'Pine hollow', 'Pineda de Mar']);
    });
  });

  test('offline, own spots are found and Places needs internet', async () => {
    const { phone } = await openSearch(({ user }) => createSpot(user.api, 'Pine ridge'));
    await enterText(FIELD_LABEL, 'ridge');
    await screen.findByText('Pine ridge');
    setOnline(phone, false);

    await enterText(FIELD_LABEL, 'pine');

    expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByText('Pine ridge')).toBeOnTheScreen();
  });

  test('choosing a mountain moves the map to it, at the zoom of its kind', async () => {
    const { phone } = await openSearch();
    await enterText(FIELD_LABEL, 'pic');

    await screen.findByText('Canillo, Andorra');
    await pressButton(/Mountain · 2,740\sm · [\d,.]+\skm\saway/);

    const expectedCamera = { center: { lat: 42.586, lon: 1.567 }, zoom: 13.5 };
    await waitFor(() => expect(phone.map.camera).toMatchObject(expectedCamera));
  });

  test('no match shows "Nothing found"', async () => {
    await openSearch();

    await enterText(FIELD_LABEL, 'zzz');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('a failed search offers Retry instead of "Nothing found"', async () => {
    const { phone } = await openSearch();
    phone.geocoder.error = new Error('HTTP 500');
    await enterText(FIELD_LABEL, 'soria');
    await screen.findByText('Places couldn’t be searched');
    expect(screen.queryByText('Nothing found')).toBeNull();

    phone.geocoder.error = null;
    await pressButton('Retry');

    expect(await screen.findByText('Soria')).toBeOnTheScreen();
  });

  test('results stay on the screen while the next ones load', async () => {
    const { phone } = await openSearch();
    await enterText(FIELD_LABEL, 'pi');
    await screen.findByText('Pineda de Mar');
    phone.geocoder.deferResponse('pin');

    await enterText(FIELD_LABEL, 'pin');
    await waitFor(() => expect(phone.geocoder.queries).toContain('pin'));

    expect(screen.getByText('Pineda de Mar')).toBeOnTheScreen();
  });

  test('a late response does not replace a newer one', async () => {
    const { phone } = await openSearch();
    const sendLateResponse = phone.geocoder.deferResponse('pi');
    await enterText(FIELD_LABEL, 'pi');
    await enterText(FIELD_LABEL, 'so');
    await screen.findByText('Soria');

    await act(async () => sendLateResponse());

    expect(screen.queryByText('Pineda de Mar')).toBeNull();
  });
});

describe('recent searches', () => {
  async function chooseResult(query: string, name: RegExp): Promise<void> {
    await enterText(FIELD_LABEL, query);
    fireEvent.press(await screen.findByText(name));
    await waitFor(() => expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull());
  }

  test('survive a restart until they are cleared', async () => {
    const { phone } = await openSearch();
    await chooseResult('sor', /Soria/);
    await restartApp(phone);
    await pressButton('Search');
    expect(await screen.findByText('Soria')).toBeOnTheScreen();

    await pressButton('Clear all');
    await pressButton('Clear searches');

    expect(screen.queryByText('Soria')).toBeNull();
  });

  test('omit the spot of a removed friend', async () => {
    const { phone, user } = await openSearch((setup) => addFriendWithSpot(setup, 'Oak hollow'));
    await chooseResult('oak', /Oak hollow/);
    const { data: friends } = await user.api.get('/friends');
    await user.api.delete(`/friends/${friends.items[0].id}`);

    await restartApp(phone);
    await pressButton('Search');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
