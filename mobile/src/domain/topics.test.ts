import { Topic } from '../api/generated/models';
import {
  getAlertKind,
  isConfirmationCurrent,
  resolveMyCategories,
  resolveTopics,
  TOPICS,
  type AlertPreferences,
} from './topics';

const ALL_OFF: AlertPreferences = {
  breaking: false,
  quakes: false,
  cruise: false,
  topBeach: false,
  eventsAll: false,
  eventCategories: [],
};
const CONFIRMATION = { topics: ['breaking', 'quakes'], confirmedAt: '2027-06-01T10:00:00Z' };

test('every topic of the API can be selected', () => {
  const expectedTopics = Object.values(Topic).filter((topic) => topic !== 'unknown');

  expect([...TOPICS].sort()).toEqual(expectedTopics.sort());
});

test.each([
  ['breaking', 'breaking'],
  ['quakes', 'quakes'],
  ['cruise', 'cruise'],
  ['topBeach', 'topbeach'],
  ['eventsAll', 'events-all'],
])('the %s toggle resolves to the topic %s', (toggle, expectedTopic) => {
  expect(resolveTopics({ ...ALL_OFF, [toggle]: true })).toEqual([expectedTopic]);
});

test('each selected category resolves to its own topic', () => {
  expect(resolveTopics({ ...ALL_OFF, eventCategories: ['theatre', 'sport'] })).toEqual([
    'events-theatre',
    'events-sport',
  ]);
});

test('eventsAll overrides the selected categories', () => {
  expect(resolveTopics({ ...ALL_OFF, eventsAll: true, eventCategories: ['theatre'] })).toEqual([
    'events-all',
  ]);
});

test('with eventsAll on, my categories are all categories', () => {
  const categories = resolveMyCategories({
    ...ALL_OFF,
    eventsAll: true,
    eventCategories: ['sport'],
  });

  expect(categories).toEqual(['concert', 'theatre', 'festival', 'sport', 'other']);
});

test.each([
  ['topbeach', 'topBeach'],
  ['events-sport', 'eventsAll'],
  ['unknown', 'unknown'],
] as const)('the topic %s has the kind %s', (topic, expectedKind) => {
  expect(getAlertKind(topic)).toBe(expectedKind);
});

test.each([
  ['2027-06-15T09:59:59Z', true],
  ['2027-06-15T10:00:00Z', false],
  ['2027-06-01T09:59:59Z', false],
])('a confirmation is current for the 14 days after it (now=%s)', (now, expected) => {
  expect(isConfirmationCurrent(CONFIRMATION, ['quakes', 'breaking'], now)).toBe(expected);
});

test.each<[Topic[]]>([[['quakes']], [['quakes', 'cruise']]])(
  'a confirmation of other topics than %j is not current',
  (topics) => {
    expect(isConfirmationCurrent(CONFIRMATION, topics, CONFIRMATION.confirmedAt)).toBe(false);
  },
);
