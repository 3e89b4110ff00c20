import { fireEvent, screen } from '@testing-library/react-native';

import { findEpisodeProgress, updateEpisodeProgress } from '../store/playback/podcastStore';
import { buildPodcast, buildPodcastEpisode } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';
import { advanceSeconds } from '../testing/timers';

const PODCAST = buildPodcast({ id: 'voices', imageUrl: 'https://example.com/cover.png' });
const EPISODE = buildPodcastEpisode({ title: 'The keeper', publishedAt: '2027-06-24T07:00:00Z' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:14:00Z') }));

async function renderPodcast(episodes = [EPISODE]) {
  const api = createFakeApi({ '/podcasts': [PODCAST], '/podcasts/voices/episodes': episodes });
  const { services } = await renderApp({ path: '/podcasts/voices', api });
  await advanceSeconds(1);
  return services.audioPlayer;
}

async function openPlayer() {
  const audioPlayer = await renderPodcast();
  fireEvent.press(screen.getByText('The keeper'));
  await advanceSeconds(1);
  return audioPlayer;
}

test.each([
  [1800, '24 Jun · 30 min'],
  [null, '24 Jun'],
])('an episode with durationSec=%p reads "%s"', async (durationSec, expectedText) => {
  await renderPodcast([{ ...EPISODE, durationSec }]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a started episode shows the time left', async () => {
  updateEpisodeProgress(EPISODE.id, { positionSeconds: 600, durationSeconds: 1800 });

  await renderPodcast();

  expect(screen.getByText('20 min left')).toBeOnTheScreen();
});

test('a podcast without episodes shows the empty state', async () => {
  await renderPodcast([]);

  expect(screen.getByText('No episodes yet')).toBeOnTheScreen();
});

test('an episode without artwork uses the cover on the lock screen', async () => {
  const audioPlayer = await openPlayer();

  expect(audioPlayer.load.mock.lastCall[0].metadata.artwork).toBe(PODCAST.imageUrl);
});

test('a screen reader can move the seek bar', async () => {
  const audioPlayer = await openPlayer();

  fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(audioPlayer.seekTo).toHaveBeenCalledWith(30);
});

test('an episode can be marked as played in the player', async () => {
  await openPlayer();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Played' }));

  expect(findEpisodeProgress(EPISODE.id).isPlayed).toBe(true);
});
