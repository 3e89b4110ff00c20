import { fireEvent, screen } from '@testing-library/react-native';

import type { Flight } from '../../api/generated/models';
import { buildFlight } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { renderApp } from '../../testing/render';
import { advanceSeconds } from '../../testing/timers';

const EARLIER_FLIGHT = buildFlight({
  origin: 'Munich',
  scheduledAt: '2027-06-29T06:00:00Z',
  status: 'landed',
});

async function renderFlights(flights: Flight[]) {
  const api = createFakeApi({ '/flights': flights });
  await renderApp({ path: '/live/flights', api });
  await advanceSeconds(0);
  return api;
}

function listTextProps() {
  return screen.getAllByText(/./).map((element) => element.props);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00Z') });
});

test('a tick re-renders only the text of the countdown', async () => {
  await renderFlights([buildFlight({ scheduledAt: '2027-06-29T10:05:00Z' })]);
  await advanceSeconds(1);
  // React gives an element a new props object each time its owner renders.
  const previousProps = listTextProps();

  await advanceSeconds(1);

  const renderedProps = listTextProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props.children)).toEqual(['04:58', 'min']);
});

test.each([
  ['delayed', 'Delayed'],
  ['landed', 'Landed'],
  ['cancelled', 'Cancelled'],
  ['diverted', 'Diverted'],
  ['scheduled', 'Scheduled'],
] as const)('a %s flight has the badge %s', async (status, expectedBadge) => {
  await renderFlights([buildFlight({ status, scheduledAt: '2027-06-29T09:30:00Z' })]);

  expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
});

test('a private aircraft is named as one', async () => {
  await renderFlights([{ ...EARLIER_FLIGHT, flightNo: 'PJ17', isPrivateJet: true }]);

  expect(screen.getByText('PJ17 · Private jet')).toBeOnTheScreen();
});

test('the card gives the delay of the next arrival', async () => {
  await renderFlights([
    buildFlight({ scheduledAt: '2027-06-29T10:05:00Z', estimatedAt: '2027-06-29T10:20:00Z' }),
  ]);

  expect(screen.getByText('15 min late')).toBeOnTheScreen();
});

test('a flight delayed past midnight stays listed with its new date', async () => {
  await renderFlights([
    buildFlight({ scheduledAt: '2027-06-29T20:40:00Z', estimatedAt: '2027-06-29T21:25:00Z' }),
  ]);

  expect(screen.getByLabelText('Scheduled for 23:40')).toBeOnTheScreen();
  expect(screen.getByText('30 Jun')).toBeOnTheScreen();
});

test('earlier flights are collapsed', async () => {
  await renderFlights([EARLIER_FLIGHT, buildFlight()]);

  expect(screen.queryByText('Munich')).not.toBeOnTheScreen();
});

test('earlier flights can be expanded', async () => {
  await renderFlights([EARLIER_FLIGHT, buildFlight()]);

  fireEvent.press(screen.getByRole('button', { name: '1 earlier' }));

  expect(screen.getByText('Munich')).toBeOnTheScreen();
});

test('visible flights are requested every 60 s', async () => {
  const api = await renderFlights([EARLIER_FLIGHT]);

  await advanceSeconds(120);

  expect(api.countRequests('/flights')).toBe(3);
});

test.each(['Vessels', 'News'])('flights are not requested behind the %s tab', async (name) => {
  const api = await renderFlights([buildFlight({ scheduledAt: '2027-06-29T10:00:30Z' })]);

  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceSeconds(120);

  expect(api.countRequests('/flights')).toBe(1);
});
