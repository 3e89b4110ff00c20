import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { IslandMap } from './IslandMap';

const PIN = { id: 'myrtos', lat: 38.34, lon: 20.53, color: 'primary', radius: 10 } as const;

function buildMap() {
  return <IslandMap aria-label="Map" pins={[PIN]} focus={[PIN]} />;
}

function firePageEvent(name: string, message?: object) {
  fireEvent(screen.getByLabelText('Map'), name, JSON.stringify(message));
}

function listCommands() {
  const { calls } = screen.getByLabelText('Map').props.postMessage.mock;
  return calls.map(([message]: [string]) => JSON.parse(message));
}

beforeEach(async () => {
  await renderWithProviders(buildMap());
  firePageEvent('load');
});

test('the scene is sent when the page has loaded', () => {
  expect(listCommands()).toMatchObject([{ type: 'draw', scene: { pins: [PIN], language: 'en' } }]);
});

test('an equal scene is not sent again', async () => {
  await screen.rerenderAsync(buildMap());

  expect(listCommands()).toHaveLength(1);
});

test('the scene is sent again after the page reloads', () => {
  firePageEvent('load');

  expect(listCommands()).toMatchObject([{ type: 'draw' }, { type: 'draw' }]);
});

test('an unmoved map has no recentre button', () => {
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('a moved map can be recentred', () => {
  firePageEvent('message', { type: 'userMove' });

  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));

  expect(listCommands().at(-1)).toEqual({ type: 'recenter' });
});
