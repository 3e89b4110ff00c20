import { buildRadioStation } from '../../testing/builders';
import { setUpPlayback } from '../../testing/playbackHarness';
import { useToastStore } from '../toastStore';
import { pausePlayback, playItem } from './playbackActions';
import { setSleepTimer } from './sleepTimer';

const RADIO = { type: 'radio', station: buildRadioStation() } as const;
const { player, getStatus, emitEvent, tickAfter } = setUpPlayback();

function failAttempts(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    emitEvent('failed');
    tickAfter(5000);
  }
}

beforeEach(() => {
  playItem(player, RADIO);
  emitEvent('playing');
  player.load.mockClear();
});

test('a paused stream is disconnected', () => {
  pausePlayback(player);

  expect(player.disconnect).toHaveBeenCalledTimes(1);
});

test('resuming connects to the current stream URL', () => {
  const station = buildRadioStation({ streamUrl: 'https://example.com/moved' });
  pausePlayback(player);

  playItem(player, { type: 'radio', station });

  expect(player.load).toHaveBeenCalledWith(expect.objectContaining({ url: station.streamUrl }));
});

test.each(['failed', 'ended'] as const)('a stream that has %s is retried after 5 s', (type) => {
  emitEvent(type);

  tickAfter(4999);
  expect(player.load).not.toHaveBeenCalled();

  tickAfter(1);
  expect(player.load).toHaveBeenCalledTimes(1);
});

test('a stall counts as a drop after 15 s', () => {
  emitEvent('buffering');

  tickAfter(14_999);
  expect(getStatus()).toBe('buffering');

  tickAfter(1);
  expect(getStatus()).toBe('reconnecting');
});

test('the third failed retry ends playback with a message', () => {
  failAttempts(4);

  expect(player.load).toHaveBeenCalledTimes(3);
  expect(getStatus()).toBe('failed');
  expect(useToastStore.getState().queue).toEqual([
    { message: 'We lost the radio stream. Press play to try again.' },
  ]);
});

test('a successful retry resets the count', () => {
  failAttempts(3);
  emitEvent('playing');

  failAttempts(3);

  expect(getStatus()).toBe('reconnecting');
});

test('playing after a failure allows three more retries', () => {
  failAttempts(4);
  playItem(player, RADIO);

  failAttempts(3);

  expect(getStatus()).toBe('reconnecting');
});

test('a pause cancels the retries', () => {
  emitEvent('failed');

  pausePlayback(player);
  tickAfter(60_000);

  expect(player.load).not.toHaveBeenCalled();
});

test('the sleep timer pauses at its deadline', () => {
  setSleepTimer(15);

  tickAfter(15 * 60_000 - 1);
  expect(getStatus()).toBe('playing');

  tickAfter(1);
  expect(getStatus()).toBe('paused');
});

test('a sleep timer that expired during a pause does not stop the next playback', () => {
  setSleepTimer(15);
  pausePlayback(player);
  jest.setSystemTime(Date.now() + 20 * 60_000);

  playItem(player, RADIO);
  tickAfter(500);

  expect(getStatus()).toBe('buffering');
});
