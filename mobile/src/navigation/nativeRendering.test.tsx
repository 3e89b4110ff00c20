import { screen } from '@testing-library/react-native';
import { getWarnings } from 'react-native-css-interop/test';

import { setAppearance } from '../store/preferencesStore';
import { setUpNativeStyles } from '../testing/nativeStyles';
import { createPopulatedApi, POPULATED_API_TIME } from '../testing/populatedApi';
import { renderApp } from '../testing/render';
import { flushEffects, pressAndFlush } from '../testing/renderWithPush';
import { PALETTES } from '../theme/colors';

const SCREEN_PATHS = [
  ...['/', '/today', '/words', '/alerts', '/settings', '/credits', '/notices', '/unknown'],
  ...['/beaches', '/beaches/1', '/beaches/1/map', '/cameras', '/cameras/1'],
  ...['/news', '/articles/1', '/saved', '/search', '/events', '/events/1', '/reminders'],
  ...['/live', '/live/earthquakes', '/live/vessels', '/cruise', '/quakes/1', '/earthquake-safety'],
  ...['/radio', '/radio/schedule', '/podcasts/1', '/player'],
];

setUpNativeStyles();

async function openScreen(path: string) {
  jest.useFakeTimers({ now: POPULATED_API_TIME });
  await renderApp({ path, api: createPopulatedApi() });
  await flushEffects();
}

/** Lists what a browser accepts and a phone drops or throws on. */
function listNativeFaults() {
  const elements = screen.root.findAll(({ type }) => typeof type === 'string');
  return {
    droppedClassNames: elements.flatMap(({ props }) => props.className || []),
    unsupportedClassNames: [...getWarnings().keys()],
    stringsOutsideText: elements
      .filter(({ type }) => String(type) !== 'Text')
      .flatMap(({ children }) => children.filter((child) => typeof child === 'string')),
    hasFailed: screen.queryByRole('button', { name: 'Retry' }) !== null,
  };
}

test.each(SCREEN_PATHS)('%s renders without a fault that only a phone would show', async (path) => {
  await openScreen(path);

  expect(listNativeFaults()).toEqual({
    droppedClassNames: [],
    unsupportedClassNames: [],
    stringsOutsideText: [],
    hasFailed: false,
  });
});

test.each(['light', 'dark'] as const)(
  'a colour class resolves in the %s scheme',
  async (scheme) => {
    setAppearance(scheme);

    await openScreen('/');

    expect(screen.getByTestId('mini-player')).toHaveStyle({
      backgroundColor: PALETTES[scheme].card,
    });
  },
);

test('a colour class resolves inside a modal', async () => {
  setAppearance('dark');
  await openScreen('/settings');

  await pressAndFlush('button', /^Language/);

  const optionList = screen.root.findByProps({ role: 'radiogroup' });
  const card = optionList.find(({ type, props }) => typeof type === 'string' && props.style);
  expect(card).toHaveStyle({ backgroundColor: PALETTES.dark.card });
});
