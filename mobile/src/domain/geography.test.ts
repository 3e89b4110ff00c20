import { calculateBounds, calculateDistanceKm } from './geography';

test.each([
  // Published with Rosetta Code's haversine task: 2886.444 km.
  ['Nashville to Los Angeles', { lat: 36.12, lon: -86.67 }, { lat: 33.94, lon: -118.4 }, 2886],
  // Published in the README of the Python package haversine: 392.217 km.
  ['Lyon to Paris', { lat: 45.7597, lon: 4.8422 }, { lat: 48.8567, lon: 2.3508 }, 392],
  // A quarter of the circumference: 10007.54 km, which rounds up.
  ['the equator to the pole', { lat: 0, lon: 20 }, { lat: 90, lon: 20 }, 10008],
  ['one degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111],
  ['a point to itself', { lat: 38.1811, lon: 20.489 }, { lat: 38.1811, lon: 20.489 }, 0],
])('calculateDistanceKm measures %s', (_name, start, end, expectedKm) => {
  expect(calculateDistanceKm(start, end)).toBe(expectedKm);
});

test('calculateBounds takes each edge from the outermost point', () => {
  const bounds = calculateBounds([
    { lat: 38, lon: 21 },
    { lat: 39, lon: 20 },
    { lat: 38.5, lon: 20.5 },
  ]);

  expect(bounds).toEqual([
    { lat: 38, lon: 20 },
    { lat: 39, lon: 21 },
  ]);
});
