import { buildRadioShow } from '../testing/builders';
import { calculateElapsedFraction, findCurrentBroadcast, listBroadcasts } from './radioSchedule';

const SATURDAY_NIGHT = buildRadioShow({ day: 6, start: '23:00', end: '02:00' });
const SUNDAY_MORNING = buildRadioShow({ day: 0, start: '09:00', end: '11:00' });
const SUNDAY_BULLETIN = buildRadioShow({ day: 0, start: '10:00', end: '10:10' });
const SHOWS = [SUNDAY_BULLETIN, SUNDAY_MORNING, SATURDAY_NIGHT];

function getSundayInstant(islandTime: string) {
  return new Date(`2027-06-27T${islandTime}+03:00`);
}

test.each([
  ['01:59:59', SATURDAY_NIGHT],
  ['02:00:00', undefined],
  ['08:59:59', undefined],
  ['09:00:00', SUNDAY_MORNING],
  ['10:05:00', SUNDAY_BULLETIN],
  ['10:10:00', SUNDAY_MORNING],
])('findCurrentBroadcast on Sunday at %s', (islandTime, expectedShow) => {
  expect(findCurrentBroadcast(SHOWS, getSundayInstant(islandTime))?.show).toBe(expectedShow);
});

test.each([
  ['01:59:59', [SATURDAY_NIGHT, SUNDAY_MORNING, SUNDAY_BULLETIN]],
  ['02:00:00', [SUNDAY_MORNING, SUNDAY_BULLETIN]],
])(
  'listBroadcasts includes an overnight show only while it is on air (%s)',
  (islandTime, expectedShows) => {
    const broadcasts = listBroadcasts(SHOWS, '2027-06-27', getSundayInstant(islandTime));

    expect(broadcasts.map(({ show }) => show)).toEqual(expectedShows);
  },
);

test('listBroadcasts omits the previous night on a future day', () => {
  const broadcasts = listBroadcasts([SATURDAY_NIGHT], '2027-07-04', getSundayInstant('01:00:00'));

  expect(broadcasts).toEqual([]);
});

test('calculateElapsedFraction counts real time when summer time starts', () => {
  const now = new Date('2027-03-28T02:00:00+02:00');
  const broadcast = findCurrentBroadcast(
    [buildRadioShow({ day: 0, start: '00:00', end: '05:00' })],
    now,
  );

  expect(calculateElapsedFraction(broadcast, now)).toBe(0.5);
});
