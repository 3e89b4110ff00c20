import { buildQuake } from '../testing/builders';
import { filterQuakes, getQuakeSeverity } from './quakes';

const NOW = new Date('2027-06-30T12:00:00Z');

test.each([
  ['day', '2027-06-29T12:00:00Z', '2027-06-29T11:59:59Z'],
  ['week', '2027-06-23T12:00:00Z', '2027-06-23T11:59:59Z'],
  ['month', '2027-05-31T12:00:00Z', '2027-05-31T11:59:59Z'],
] as const)('the %s period starts at %s', (period, firstTime, earlierTime) => {
  const expectedQuake = buildQuake({ occurredAt: firstTime });
  const quakes = [expectedQuake, buildQuake({ occurredAt: earlierTime })];

  expect(filterQuakes(quakes, { period, minMagnitude: null }, NOW)).toEqual([expectedQuake]);
});

test('the 4+ filter starts at exactly 4.0', () => {
  const expectedQuake = buildQuake({ magnitude: 4 });
  const quakes = [expectedQuake, buildQuake({ magnitude: 3.9 })];

  expect(filterQuakes(quakes, { period: 'week', minMagnitude: 4 }, NOW)).toEqual([expectedQuake]);
});

test('an earthquake must pass both filters', () => {
  const quakes = [
    buildQuake({ magnitude: 5, occurredAt: '2027-06-25T12:00:00Z' }),
    buildQuake({ magnitude: 2, occurredAt: '2027-06-30T11:00:00Z' }),
  ];

  expect(filterQuakes(quakes, { period: 'day', minMagnitude: 3 }, NOW)).toEqual([]);
});

test('a negative magnitude passes when there is no minimum', () => {
  const quakes = [buildQuake({ magnitude: -0.3 })];

  expect(filterQuakes(quakes, { period: 'week', minMagnitude: null }, NOW)).toEqual(quakes);
});

test('an earthquake ahead of a slow device clock is listed', () => {
  const quakes = [buildQuake({ occurredAt: '2027-06-30T12:03:00Z' })];

  expect(filterQuakes(quakes, { period: 'day', minMagnitude: null }, NOW)).toEqual(quakes);
});

test.each([
  [2.9, 'minor'],
  [3, 'moderate'],
  [4, 'moderate'],
  [4.1, 'strong'],
])('magnitude %d is %s', (magnitude, expectedSeverity) => {
  expect(getQuakeSeverity(magnitude)).toBe(expectedSeverity);
});
