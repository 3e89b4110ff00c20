import { formatTemperature, parseWeatherCondition, scaleForecast } from './weather';

function buildDay(date: string, minC: number, maxC: number) {
  return { date, minC, maxC, icon: 'clear' };
}

test.each([
  [28.5, '29°'],
  [-0.4, '0°'],
  [-3, '−3°'],
])('formatTemperature formats %d as %s', (celsius, expectedText) => {
  expect(formatTemperature(celsius)).toBe(expectedText);
});

test('parseWeatherCondition maps an unrecognised icon to unknown', () => {
  expect(parseWeatherCondition('sandstorm')).toBe('unknown');
});

test('scaleForecast omits days before today', () => {
  const forecast = [buildDay('2027-06-28', 20, 30), buildDay('2027-06-29', 20, 30)];

  expect(scaleForecast(forecast, '2027-06-29')).toMatchObject([{ date: '2027-06-29' }]);
});

test('scaleForecast positions each day within the range of all days', () => {
  const forecast = [buildDay('2027-06-29', 20, 24), buildDay('2027-06-30', 25, 29)];

  expect(scaleForecast(forecast, '2027-06-29')).toMatchObject([
    { rangeStart: 0, rangeEnd: 0.5 },
    { rangeStart: 0.5, rangeEnd: 1 },
  ]);
});

test('scaleForecast gives a constant temperature the full range', () => {
  const forecast = [buildDay('2027-06-29', 20, 20)];

  expect(scaleForecast(forecast, '2027-06-29')).toMatchObject([{ rangeStart: 0, rangeEnd: 1 }]);
});
