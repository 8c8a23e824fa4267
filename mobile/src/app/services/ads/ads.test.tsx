import { EventEmitter } from 'node:events';
import type { AdPlacement } from '@pinecap/contracts/ads';
import { createApiClient } from '@pinecap/mobile/shared/api';
import { act, render, waitFor } from '@testing-library/react-native';
import { createAdProvider } from '.';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));

afterEach(() => jest.useRealTimers());

function createPlayer() {
  const emitter = new EventEmitter();
  const player = {
    emitter,
    muted: false,
    status: 'readyToPlay',
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  jest.requireMock('expo-video').createVideoPlayer.mockReturnValue(player);
  return player;
}

function loadAd(placement: AdPlacement, ad: object | null, signal = new AbortController().signal) {
  const api = createApiClient('http://127.0.0.1');
  jest.spyOn(api, 'get').mockResolvedValue({ data: { ad } });
  return createAdProvider(api).loadAd(placement, signal);
}

async function startVideoLoad(signal?: AbortSignal) {
  const player = createPlayer();
  const loading = loadAd('video', { mediaUrl: '/ads/1/media' }, signal);
  await waitFor(() => expect(player.emitter.listenerCount('statusChange')).toBe(1));
  return { player, loading };
}

async function loadVideo() {
  const { player, loading } = await startVideoLoad();
  player.emitter.emit('statusChange', { status: 'readyToPlay' });
  return { player, Media: (await loading)!.Media };
}

test('returns null when the server has no creative', async () => {
  expect(await loadAd('banner', null)).toBeNull();
});

test('loads an image from our server without the token of the account', async () => {
  await loadAd('banner', { mediaUrl: '/ads/1/media' });

  expect(jest.requireMock('expo-image').Image.loadAsync).toHaveBeenCalledWith({
    uri: 'http://127.0.0.1/ads/1/media',
  });
});

test('releases the player of a video that fails to load', async () => {
  const { player, loading } = await startVideoLoad();

  player.emitter.emit('statusChange', { status: 'error', error: { message: '404' } });

  await expect(loading).rejects.toThrow('404');
  expect(player.release).toHaveBeenCalled();
});

test('releases the player when the load is aborted', async () => {
  const controller = new AbortController();
  const { player, loading } = await startVideoLoad(controller.signal);

  controller.abort();

  await expect(loading).rejects.toThrow('aborted');
  expect(player.release).toHaveBeenCalled();
});

test('a video starts muted', async () => {
  const { player, Media } = await loadVideo();

  render(<Media />);

  expect(player.play).toHaveBeenCalled();
  expect(player.muted).toBe(true);
});

test('a video reports its end', async () => {
  const { player, Media } = await loadVideo();
  const onEnd = jest.fn();
  render(<Media onEnd={onEnd} />);

  player.emitter.emit('playToEnd');

  expect(onEnd).toHaveBeenCalled();
});

test('a video that stalls for 3 seconds reports an error', async () => {
  const { player, Media } = await loadVideo();
  const onError = jest.fn();
  jest.useFakeTimers();
  render(<Media onError={onError} />);

  act(() => void player.emitter.emit('statusChange', { status: 'loading' }));
  jest.advanceTimersByTime(3000);

  expect(onError).toHaveBeenCalled();
});
