import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildQuake } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/render';
import { advanceSeconds } from '../../testing/timers';

const MAP_LABEL = 'Map of the listed earthquakes';
const QUAKES = [
  buildQuake({ id: 'paliki', magnitude: 3.4, place: 'Off Paliki' }),
  buildQuake({ id: 'sami', magnitude: 2.1, place: 'Near Sami' }),
];

async function renderQuakes(api = createFakeApi({ '/quakes': QUAKES })) {
  await renderApp({ path: '/live/earthquakes', api });
  await advanceSeconds(0);
  return api;
}

function pressTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00Z') });
});

test('a filter applies to the cached list while offline', async () => {
  const api = await renderQuakes();
  api.failAll();
  await advanceSeconds(61);

  pressTab('3+');

  expect(screen.getByText('Offline – updated 13:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /deep/ })).toHaveTextContent(/Off Paliki/);
});

test('a filter applies to the map', async () => {
  await renderQuakes();
  fireEvent(screen.getByLabelText(MAP_LABEL), 'load');

  pressTab('3+');

  const [message] = screen.getByLabelText(MAP_LABEL).props.postMessage.mock.lastCall;
  expect(JSON.parse(message).scene.pins).toMatchObject([{ id: 'paliki' }]);
});

test('filters without a match say so', async () => {
  await renderQuakes();

  pressTab('4+');

  expect(screen.getByText('No earthquakes match these filters')).toBeOnTheScreen();
});

test('a stale list without a match warns that earthquakes may be missing', async () => {
  const api = createFakeApi();
  api.respond('/quakes', [], { dataUpdatedAt: '2027-06-29T08:00:00Z' });

  await renderQuakes(api);

  expect(screen.getByText('This list is out of date')).toBeOnTheScreen();
});

test('filters without a match can be widened in one tap', async () => {
  await renderQuakes();
  pressTab('4+');

  fireEvent.press(screen.getByRole('button', { name: 'Show all from the last 30 days' }));

  expect(screen.getByText('2 earthquakes')).toBeOnTheScreen();
});

test('a filter survives a visit to another segment', async () => {
  await renderQuakes();
  pressTab('3+');

  pressTab('Flights');
  pressTab('Earthquakes');

  expect(await screen.findByRole('tab', { name: '3+' })).toBeSelected();
});

test('a server without earthquake data does not look like a quiet month', async () => {
  const api = createFakeApi();
  api.respond('/quakes', [], { dataUpdatedAt: null });

  await renderQuakes(api);

  expect(screen.getByText('Data not available')).toBeOnTheScreen();
});

test('the safety steps are reachable when the list fails to load', async () => {
  const api = createFakeApi();
  api.failAll();
  await renderQuakes(api);

  fireEvent.press(screen.getByRole('button', { name: /What to do/ }));

  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('a list of 5,000 earthquakes mounts only the rows near the viewport', async () => {
  const quakes = Array.from({ length: 5000 }, () => buildQuake());

  await renderQuakes(createFakeApi({ '/quakes': quakes }));

  expect(screen.getByText('5,000 earthquakes')).toBeOnTheScreen();
  expect(screen.getAllByText(/deep/).length).toBeLessThan(30);
});

test.each([
  [['touchStart'], false],
  [['touchStart', 'touchEnd'], true],
  [['touchStart', 'touchCancel'], true],
])('after %j on the map, scrollEnabled of the list is %s', async (eventNames, expected) => {
  await renderQuakes();

  eventNames.forEach((eventName) => fireEvent(screen.getByLabelText(MAP_LABEL), eventName));

  expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(expected);
});
