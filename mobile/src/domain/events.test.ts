import { hasEventEnded } from './events';

test.each([
  ['2027-07-02T20:59:59Z', false],
  ['2027-07-02T21:00:00Z', true],
])('an event ends three hours after its start (now=%s)', (now, expected) => {
  expect(hasEventEnded({ startsAt: '2027-07-02T18:00:00Z' }, now)).toBe(expected);
});

test.each([
  ['2027-07-02T23:59:59+03:00', false],
  ['2027-07-03T00:00:00+03:00', true],
])('an all-day event ends at island midnight (now=%s)', (now, expected) => {
  expect(hasEventEnded({ startsAt: '2027-07-02T00:00:00+03:00', isAllDay: true }, now)).toBe(
    expected,
  );
});
