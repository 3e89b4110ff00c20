import { act, screen } from '@testing-library/react-native';

import { setLanguage } from '../../store/preferencesStore';
import { buildEvent } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakePush } from '../../testing/fakePushGateway';
import { flushEffects, pressAndFlush, renderWithPush } from '../../testing/renderWithPush';
import { advanceSeconds } from '../../testing/timers';

const MESSAGE = { title: 'New event', body: 'The Birds', path: '/events/birds' };

function renderWithEvent(path: string, push = createFakePush()) {
  const api = createFakeApi({ '/events/birds': buildEvent({ id: 'birds', title: 'The Birds' }) });
  return renderWithPush({ path, api, push });
}

test('the notification that launched the app opens its screen', async () => {
  await renderWithEvent('/', createFakePush({ launchMessage: MESSAGE }));

  expect(screen.getByRole('heading', { name: 'The Birds' })).toBeOnTheScreen();
});

test.each([
  [119, 0],
  [600, 1],
])(
  '%d s after an alert opened the app, the prefetch count is %d',
  async (seconds, expectedCount) => {
    const api = createFakeApi();
    await renderWithPush({ path: '/', api, push: createFakePush({ launchMessage: MESSAGE }) });

    await advanceSeconds(seconds);

    expect(api.countRequests('/yachts')).toBe(expectedCount);
  },
);

test('Back from a tapped notification returns to the interrupted screen', async () => {
  const { notificationCenter } = await renderWithEvent('/settings');
  act(() => notificationCenter.openMessage(MESSAGE));
  await flushEffects();

  await pressAndFlush('button', 'Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the channels are renamed in the chosen language', async () => {
  const { pushGateway } = await renderWithEvent('/settings');
  const configureChannels = jest.spyOn(pushGateway, 'configureChannels');

  act(() => setLanguage('el'));
  await flushEffects();

  const getChannelName = configureChannels.mock.lastCall?.[0];
  expect(getChannelName?.('quakes')).toBe('Σεισμοί');
});
