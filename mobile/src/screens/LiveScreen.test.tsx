/** @jest-environment ./src/testing/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { buildCruiseCall, buildFlight } from '../testing/builders';
import { createFakeApi, type FakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

declare function setProcessTimeZone(timeZone: string): void;

// The island's clocks change at 01:00 UTC on the Sundays 28 March and 31 October 2027.
const CLOCK_CHANGES = [
  {
    season: 'spring',
    halfHourBefore: '2027-03-28T00:30:00Z',
    halfHourAfter: '2027-03-28T01:30:00Z',
    expectedArrivalTime: '04:30',
    lastMinuteOfWeek: '2027-03-28T20:59:00Z',
    firstMinuteOfNextWeek: '2027-03-28T21:00:00Z',
    expectedWeek: '22 Mar – 28 Mar',
    expectedSunday: 'Sunday, 28 March',
    expectedNextMonday: '2027-03-29',
  },
  {
    season: 'autumn',
    halfHourBefore: '2027-10-31T00:30:00Z',
    halfHourAfter: '2027-10-31T01:30:00Z',
    expectedArrivalTime: '03:30',
    lastMinuteOfWeek: '2027-10-31T21:59:00Z',
    firstMinuteOfNextWeek: '2027-10-31T22:00:00Z',
    expectedWeek: '25 Oct – 31 Oct',
    expectedSunday: 'Sunday, 31 October',
    expectedNextMonday: '2027-11-01',
  },
];

async function renderAtTime(now: string, path: string, api: FakeApi) {
  jest.useFakeTimers({ now: new Date(now) });
  await renderApp({ path, api });
}

describe.each([
  ['Australia/Sydney', 11],
  ['America/New_York', 19],
])('with the device in %s', (timeZone, expectedLocalHour) => {
  beforeAll(() => setProcessTimeZone(timeZone));

  test('the process uses that time zone', () => {
    expect(new Date('2027-01-15T00:00:00Z').getHours()).toBe(expectedLocalHour);
  });

  describe.each(CLOCK_CHANGES)('at the $season clock change', (change) => {
    const flights = [buildFlight({ scheduledAt: change.halfHourAfter })];

    test('the countdown is the elapsed time', async () => {
      await renderAtTime(change.halfHourBefore, '/live', createFakeApi({ '/flights': flights }));

      expect(await screen.findByRole('timer')).toHaveTextContent('1:00:00');
    });

    test('the card and the row give the arrival in island time', async () => {
      await renderAtTime(change.halfHourBefore, '/live', createFakeApi({ '/flights': flights }));

      expect(await screen.findAllByText(change.expectedArrivalTime)).toHaveLength(2);
    });

    test('the week lasts until island midnight on Sunday', async () => {
      await renderAtTime(change.lastMinuteOfWeek, '/cruise', createFakeApi());

      expect(await screen.findByText(change.expectedWeek)).toBeOnTheScreen();
    });

    test('the next week is requested from island midnight', async () => {
      const api = createFakeApi();

      await renderAtTime(change.firstMinuteOfNextWeek, '/cruise', api);

      const request = api.requests.find(({ path }) => path === '/cruise');
      expect(request?.params).toEqual({ week: change.expectedNextMonday });
    });

    test('a call in the last minute of the week belongs to Sunday', async () => {
      const call = buildCruiseCall({
        arriveAt: change.lastMinuteOfWeek,
        departAt: change.firstMinuteOfNextWeek,
      });

      await renderAtTime(change.halfHourBefore, '/cruise', createFakeApi({ '/cruise': [call] }));

      const name = `${change.expectedSunday}, 1 ship`;
      expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
    });
  });
});
