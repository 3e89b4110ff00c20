import { correctClock, getCorrectedTime } from './clock';

const PHONE_TIME = new Date('2027-06-29T10:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME }));
afterEach(() => jest.useRealTimers());

test.each([
  ['09:59:54', '09:59:54'],
  ['09:59:55', '10:00:00'],
  ['10:00:05', '10:00:00'],
  ['10:00:06', '10:00:06'],
])('a server time of %s makes the corrected time %s', (serverTime, expectedTime) => {
  correctClock(new Date(`2027-06-29T${serverTime}Z`), PHONE_TIME);

  expect(getCorrectedTime()).toEqual(new Date(`2027-06-29T${expectedTime}Z`));
});

test('a response that waited while the app was suspended does not turn the clock back', () => {
  const sentAt = new Date('2027-06-29T08:00:00Z');

  correctClock(new Date('2027-06-29T08:00:01Z'), sentAt);

  expect(getCorrectedTime()).toEqual(PHONE_TIME);
});

test('an invalid server time changes nothing', () => {
  correctClock(new Date(NaN), PHONE_TIME);

  expect(getCorrectedTime()).toEqual(PHONE_TIME);
});
