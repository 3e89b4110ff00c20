import { expect, test } from 'vitest';

import { convertToWallTime, findInstants, getIslandDate, shiftDate } from './islandTime';

test.each([
  ['in winter', '2027-01-15T12:00', ['2027-01-15T10:00:00.000Z']],
  ['in summer', '2027-07-15T12:00', ['2027-07-15T09:00:00.000Z']],
  ['just before the skipped hour', '2027-03-28T02:59', ['2027-03-28T00:59:00.000Z']],
  ['at the start of the skipped hour', '2027-03-28T03:00', []],
  ['at the end of the skipped hour', '2027-03-28T03:59', []],
  ['just after the skipped hour', '2027-03-28T04:00', ['2027-03-28T01:00:00.000Z']],
  ['just before the repeated hour', '2027-10-31T02:59', ['2027-10-30T23:59:00.000Z']],
  [
    'in the repeated hour',
    '2027-10-31T03:00',
    ['2027-10-31T00:00:00.000Z', '2027-10-31T01:00:00.000Z'],
  ],
  ['just after the repeated hour', '2027-10-31T04:00', ['2027-10-31T02:00:00.000Z']],
  ['that is blank', '', []],
  ['whose year is half typed', '0020-07-15T12:00', []],
])('findInstants resolves a wall time %s', (_description, wallTime, expectedInstants) => {
  expect(findInstants(wallTime)).toEqual(expectedInstants);
});

test('convertToWallTime drops the seconds', () => {
  expect(convertToWallTime('2027-07-15T21:00:59Z')).toBe('2027-07-16T00:00');
});

test.each([
  ['2027-01-15T21:59:59Z', '2027-01-15'],
  ['2027-01-15T22:00:00Z', '2027-01-16'],
])('getIslandDate of %s is %s', (instant, expectedDate) => {
  expect(getIslandDate(new Date(instant))).toBe(expectedDate);
});

test('shiftDate crosses the end of a month', () => {
  expect(shiftDate('2027-10-31', 1)).toBe('2027-11-01');
});
