import { createFormatter } from '../../i18n/formatter';
import { buildQuake } from '../../testing/builders';
import { buildQuakePins } from './quakePins';

function buildPins(magnitudes: number[]) {
  const quakes = magnitudes.map((magnitude) => buildQuake({ magnitude }));
  return buildQuakePins(quakes, createFormatter('en'));
}

test.each([
  [2.1, { color: 'primaryText', radius: 7, text: undefined }],
  [4, { color: 'warningSolid', radius: 13, text: undefined }],
  [4.6, { color: 'dangerSolid', radius: 15, text: '4.6' }],
])('the pin of magnitude %d is %j', (magnitude, expectedPin) => {
  expect(buildPins([magnitude])).toMatchObject([expectedPin]);
});

test('the strongest earthquake is drawn last', () => {
  expect(buildPins([4.2, 5.8, 4.6]).map((pin) => pin.text)).toEqual(['4.2', '4.6', '5.8']);
});

test.each([
  [60, 60],
  [61, 3],
])('of %d strong earthquakes, %d have a labelled pin', (quakeCount, expectedCount) => {
  const pins = buildPins(Array(quakeCount).fill(4.5));

  expect(pins.filter((pin) => pin.text)).toHaveLength(expectedCount);
});
