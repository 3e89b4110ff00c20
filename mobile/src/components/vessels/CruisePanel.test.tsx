import { fireEvent, screen } from '@testing-library/react-native';

import { buildCruiseCall } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/render';

function buildCall(ship: string, date: string, capacity = 1000) {
  const times = { arriveAt: `${date}T05:00:00Z`, departAt: `${date}T14:00:00Z` };
  return buildCruiseCall({ ship, capacity, ...times });
}

const CALLS_BY_WEEK: Record<string, unknown[]> = {
  '2027-06-21': [buildCall('Amber Corsair', '2027-06-23')],
  '2027-06-28': [
    buildCall('Ionian Aurora', '2027-06-29', 2500),
    buildCall('Selene Star', '2027-07-01', 3200),
  ],
  '2027-07-05': [buildCall('Meridian Horizon', '2027-07-06')],
};

async function renderCruiseWeek() {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00Z') });
  const api = createFakeApi({ '/cruise': ({ week }) => CALLS_BY_WEEK[String(week)] });
  await renderApp({ path: '/cruise', api });
  await screen.findByText('Ionian Aurora');
  return api;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('the week totals its calls and passengers', async () => {
  await renderCruiseWeek();

  expect(screen.getByText('2 calls · 5,700 passengers')).toBeOnTheScreen();
});

test('only the ship that has arrived is in port', async () => {
  await renderCruiseWeek();

  expect(screen.getAllByText('In port')).toHaveLength(1);
});

test.each([
  ['Previous week', 'Amber Corsair'],
  ['Next week', 'Meridian Horizon'],
])('the arrow "%s" shows %s', async (arrowName, expectedShip) => {
  await renderCruiseWeek();

  pressButton(arrowName);

  expect(await screen.findByText(expectedShip)).toBeOnTheScreen();
});

test('the list starts from the day chosen in the strip', async () => {
  await renderCruiseWeek();

  fireEvent.press(screen.getByRole('radio', { name: 'Thursday, 1 July, 1 ship' }));

  const [firstShip] = screen.getAllByText(/Selene Star|Ionian Aurora/);
  expect(firstShip).toHaveTextContent('Selene Star');
});

test('a week that fails to load keeps the way back to this week', async () => {
  const api = await renderCruiseWeek();
  api.failAll();
  pressButton('Next week');
  await screen.findByText('Cruise ships didn’t load');

  pressButton('Back to this week');

  expect(await screen.findByText('Ionian Aurora')).toBeOnTheScreen();
});
