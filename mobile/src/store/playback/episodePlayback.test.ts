import { eraseStorage } from '../../services/storage/persistedStore';
import { buildPodcastEpisode, buildRadioStation } from '../../testing/builders';
import { setUpPlayback } from '../../testing/playbackHarness';
import {
  pausePlayback,
  playItem,
  seekByOffset,
  setPlaybackRate,
  stopPlayback,
} from './playbackActions';
import {
  findEpisodeProgress,
  MAX_PROGRESS_COUNT,
  updateEpisodeProgress,
  usePodcastStore,
} from './podcastStore';
import { setSleepTimer } from './sleepTimer';

const PLAYLIST = [buildPodcastEpisode(), buildPodcastEpisode(), buildPodcastEpisode()];
const EPISODE = { type: 'episode', episode: PLAYLIST[0], playlist: PLAYLIST } as const;
const RADIO = { type: 'radio', station: buildRadioStation() } as const;
const { player, getStatus, emitEvent, tickAfter } = setUpPlayback();

function emitPosition(positionSeconds: number) {
  player.emitEvent({ type: 'progress', positionSeconds, durationSeconds: 600 });
}

function getLastSource() {
  return player.load.mock.lastCall[0];
}

beforeEach(() => {
  playItem(player, EPISODE);
  emitEvent('playing');
});

test('a paused episode resumes from its buffer', () => {
  pausePlayback(player);

  playItem(player, EPISODE);

  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.load).toHaveBeenCalledTimes(1);
});

test('the position is saved after every 5 s of audio', () => {
  emitPosition(5);
  emitPosition(9.9);

  expect(findEpisodeProgress(EPISODE.episode.id).positionSeconds).toBe(5);
});

test.each([
  ['the radio', () => playItem(player, RADIO)],
  ['a stop', stopPlayback],
])('an episode interrupted by %s resumes at its exact position', (_name, interruptEpisode) => {
  emitPosition(3);
  interruptEpisode();

  playItem(player, EPISODE);

  expect(getLastSource().startSeconds).toBe(3);
});

test('a retry continues at the position of the drop', () => {
  emitPosition(123);

  emitEvent('failed');
  tickAfter(5000);

  expect(getLastSource().startSeconds).toBe(123);
});

test.each([
  [100, 30, 130],
  [10, -15, 0],
  [590, 30, 599],
])('a skip from %d by %d seeks to %d', (positionSeconds, offsetSeconds, expectedSeconds) => {
  emitPosition(positionSeconds);

  seekByOffset(player, offsetSeconds);

  expect(player.seekTo).toHaveBeenCalledWith(expectedSeconds);
});

test('the rate carries over to the next episode', () => {
  setPlaybackRate(player, 1.5);

  emitEvent('ended');

  expect(getLastSource().rate).toBe(1.5);
});

test('the rate does not apply to the radio', () => {
  setPlaybackRate(player, 1.5);

  playItem(player, RADIO);

  expect(getLastSource().rate).toBe(1);
});

test('an episode that ends is marked as played and rewound', () => {
  emitPosition(599);

  emitEvent('ended');

  expect(findEpisodeProgress(EPISODE.episode.id)).toMatchObject({
    isPlayed: true,
    positionSeconds: 0,
  });
});

test('playback continues with the next unplayed episode', () => {
  updateEpisodeProgress(PLAYLIST[1].id, { isPlayed: true });

  emitEvent('ended');

  expect(getLastSource().url).toBe(PLAYLIST[2].audioUrl);
});

test('playback pauses after the last episode', () => {
  playItem(player, { ...EPISODE, episode: PLAYLIST[2] });

  emitEvent('ended');

  expect(getStatus()).toBe('paused');
});

test('the end-of-episode timer prevents the next episode', () => {
  setSleepTimer('endOfEpisode');

  emitEvent('ended');

  expect(getStatus()).toBe('paused');
});

test('a sleep timer that expires as the episode ends prevents the next episode', () => {
  setSleepTimer(15);
  jest.setSystemTime(Date.now() + 15 * 60_000);

  emitEvent('ended');

  expect(getStatus()).toBe('paused');
});

test('erasing all data stops the player and leaves no progress', async () => {
  emitPosition(60);

  await eraseStorage();
  emitPosition(70);

  expect(player.stop).toHaveBeenCalledTimes(1);
  expect(usePodcastStore.getState().progressEntries).toEqual([]);
});

test('past the limit, the least recently updated progress is dropped', () => {
  const progressEntries = Array.from({ length: MAX_PROGRESS_COUNT }, (_, index) => ({
    episodeId: `old-${index}`,
    positionSeconds: 1,
    durationSeconds: null,
    isPlayed: false,
  }));
  usePodcastStore.setState({ progressEntries });

  emitPosition(60);

  expect(usePodcastStore.getState().progressEntries.slice(1)).toEqual(progressEntries.slice(0, -1));
});
