import {
  addDays,
  countDaysBetween,
  getIslandDate,
  getIslandInstant,
  getIslandTime,
  getWeekday,
  getWeekStart,
  listWeekDates,
} from './islandTime';

test.each([
  ['2027-06-29T20:59:59Z', '2027-06-29'],
  ['2027-06-29T21:00:00Z', '2027-06-30'],
  ['2027-12-31T21:59:59Z', '2027-12-31'],
  ['2027-12-31T22:00:00Z', '2028-01-01'],
])('getIslandDate maps %s to %s', (instant, expectedDate) => {
  expect(getIslandDate(instant)).toBe(expectedDate);
});

test.each([
  ['2027-06-29T21:00:00Z', '00:00'],
  ['2027-03-28T00:59:59Z', '02:59'],
  ['2027-03-28T01:00:00Z', '04:00'],
  ['2027-03-28T21:30:00Z', '00:30'],
  ['2027-10-31T00:59:59Z', '03:59'],
  ['2027-10-31T01:00:00Z', '03:00'],
])('getIslandTime maps %s to %s', (instant, expectedTime) => {
  expect(getIslandTime(instant)).toBe(expectedTime);
});

test.each([
  ['a summer time', '2027-06-29', '10:00', '2027-06-29T07:00:00Z'],
  ['a winter time', '2027-01-08', '00:00', '2027-01-07T22:00:00Z'],
  ['a time after the spring change', '2027-03-28', '04:00', '2027-03-28T01:00:00Z'],
  ['a skipped time', '2027-03-28', '03:30', '2027-03-28T01:30:00Z'],
  ['a repeated time', '2027-10-31', '03:30', '2027-10-31T00:30:00Z'],
  ['a time after the autumn change', '2027-10-31', '04:00', '2027-10-31T02:00:00Z'],
])('getIslandInstant resolves %s', (_description, date, time, expectedInstant) => {
  expect(getIslandInstant(date, time)).toEqual(new Date(expectedInstant));
});

test('addDays crosses a 25-hour day', () => {
  expect(addDays('2027-10-31', 1)).toBe('2027-11-01');
});

test('countDaysBetween counts a 23-hour day as one', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test('getWeekday returns 0 for Sunday', () => {
  expect(getWeekday('2027-07-04')).toBe(0);
});

test.each([
  ['2027-07-04', '2027-06-28'],
  ['2027-07-05', '2027-07-05'],
])('getWeekStart maps %s to Monday %s', (date, expectedMonday) => {
  expect(getWeekStart(date)).toBe(expectedMonday);
});

test('listWeekDates spans the new year', () => {
  expect(listWeekDates('2027-01-01')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
