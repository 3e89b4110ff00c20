import { buildCruiseCall } from '../testing/builders';
import { filterCallsOnDate, groupCruiseWeek, isInPort } from './cruiseCalls';

function buildDayCall(date: string) {
  return buildCruiseCall({ arriveAt: `${date}T05:00:00Z`, departAt: `${date}T14:00:00Z` });
}

test.each([
  ['2027-06-29T04:59:59Z', false],
  ['2027-06-29T05:00:00Z', true],
  ['2027-06-29T13:59:59Z', true],
  ['2027-06-29T14:00:00Z', false],
])('isInPort at %s is %s', (now, expected) => {
  expect(isInPort(buildDayCall('2027-06-29'), new Date(now))).toBe(expected);
});

test('a ship that leaves at island midnight is not in port on the next day', () => {
  const call = buildCruiseCall({
    arriveAt: '2027-06-29T12:00:00+03:00',
    departAt: '2027-06-30T00:00:00+03:00',
  });

  expect(filterCallsOnDate([call], '2027-06-30')).toEqual([]);
});

test('groupCruiseWeek splits the week at the selected date', () => {
  const mondayCall = buildDayCall('2027-06-28');
  const sundayCall = buildDayCall('2027-07-04');

  expect(groupCruiseWeek([mondayCall, sundayCall], '2027-06-30')).toEqual({
    earlierDays: [{ date: '2027-06-28', calls: [mondayCall] }],
    selectedDay: { date: '2027-06-30', calls: [] },
    laterDays: [{ date: '2027-07-04', calls: [sundayCall] }],
  });
});

test('groupCruiseWeek lists an overnight call once, under the selected date', () => {
  const call = buildCruiseCall({
    arriveAt: '2027-06-29T15:00:00Z',
    departAt: '2027-06-30T06:00:00Z',
  });

  expect(groupCruiseWeek([call], '2027-06-30')).toEqual({
    earlierDays: [],
    selectedDay: { date: '2027-06-30', calls: [call] },
    laterDays: [],
  });
});

test('groupCruiseWeek lists a ship from the previous Sunday under Monday', () => {
  const call = buildCruiseCall({
    arriveAt: '2027-06-27T15:00:00Z',
    departAt: '2027-06-28T06:00:00Z',
  });

  const { earlierDays } = groupCruiseWeek([call], '2027-06-30');

  expect(earlierDays).toEqual([{ date: '2027-06-28', calls: [call] }]);
});
