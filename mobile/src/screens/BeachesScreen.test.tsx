import { fireEventAsync, screen } from '@testing-library/react-native';

import type { BeachRank } from '../api/generated/models';
import { buildBeachRank } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

const MYRTOS = buildBeachRank({
  beachId: 'myrtos',
  name: 'Myrtos',
  description: 'White pebbles below steep cliffs.',
  lat: 38.3425,
  lon: 20.5356,
});

function renderBeaches(path: string, beaches: BeachRank[]) {
  return renderApp({ path, api: createFakeApi({ '/beaches/top': beaches }) });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T07:14:00Z') });
});

test('the list shows its latest update in island time', async () => {
  await renderBeaches('/beaches', [
    buildBeachRank({ rank: 1, updatedAt: '2027-06-29T04:00:00Z' }),
    buildBeachRank({ rank: 2, updatedAt: '2027-06-29T04:30:00Z' }),
  ]);

  expect(await screen.findByText('Updated at 07:30')).toBeOnTheScreen();
});

test('a list published the evening before shows the date of that update', async () => {
  await renderBeaches('/beaches', [buildBeachRank({ updatedAt: '2027-06-28T18:00:00Z' })]);

  expect(await screen.findByText('Updated at 21:00, 28 Jun')).toBeOnTheScreen();
});

test('the list of an earlier day is shown with its date', async () => {
  await renderBeaches('/beaches', [buildBeachRank({ date: '2027-06-27' })]);

  expect(await screen.findByText(/This list is from 27 Jun/)).toBeOnTheScreen();
  expect(screen.getByText('No. 1 on 27 Jun')).toBeOnTheScreen();
});

test('an empty list shows the empty state', async () => {
  await renderBeaches('/beaches', []);

  expect(await screen.findByText('No Top 10 yet')).toBeOnTheScreen();
});

test('pressing a beach opens its description', async () => {
  await renderBeaches('/beaches', [MYRTOS]);

  await fireEventAsync.press(await screen.findByText('Myrtos'));

  expect(await screen.findByText('White pebbles below steep cliffs.')).toBeOnTheScreen();
});

test('the map link opens the map with a pin at the beach', async () => {
  await renderBeaches('/beaches/myrtos', [MYRTOS]);

  await fireEventAsync.press(await screen.findByText('Show on map'));

  const map = await screen.findByLabelText('Map showing Myrtos');
  await fireEventAsync(map, 'load');
  const { scene } = JSON.parse(map.props.postMessage.mock.lastCall[0]);
  expect(scene.pins).toMatchObject([{ lat: 38.3425, lon: 20.5356 }]);
});

test('a beach without coordinates has no map link', async () => {
  await renderBeaches('/beaches/myrtos', [{ ...MYRTOS, lat: null, lon: null }]);
  await screen.findByRole('heading', { name: 'Myrtos' });

  expect(screen.queryByText('Show on map')).not.toBeOnTheScreen();
});

test('a link to a beach that left the list leads to the Top 10', async () => {
  await renderBeaches('/beaches/xi', [MYRTOS]);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'See the Top 10' }));

  expect(await screen.findByRole('heading', { name: 'Top 10 beaches' })).toBeOnTheScreen();
});
