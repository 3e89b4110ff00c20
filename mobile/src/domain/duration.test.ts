import { formatTimer } from './duration';

test.each([
  [-1, '00:00'],
  [59.9, '00:59'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formatTimer formats %d s as %s', (totalSeconds, expectedText) => {
  expect(formatTimer(totalSeconds)).toBe(expectedText);
});
