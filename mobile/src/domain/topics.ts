import type { EventCategory, Topic } from '../api/generated/models';
import { DAY_MS } from './duration';
import { EVENT_CATEGORIES } from './events';
import { toEpochMs, type Instant } from './islandTime';

/** The server deletes a token that stays unconfirmed for 300 days. */
const CONFIRMATION_INTERVAL_MS = 14 * DAY_MS;

const TOPICS_BY_TOGGLE = {
  breaking: 'breaking',
  quakes: 'quakes',
  cruise: 'cruise',
  topBeach: 'topbeach',
  eventsAll: 'events-all',
} as const;

export type AlertToggle = keyof typeof TOPICS_BY_TOGGLE;

/** `unknown` is a topic that was added to the server after this release. */
export type AlertKind = AlertToggle | 'unknown';

export interface AlertPreferences extends Record<AlertToggle, boolean> {
  eventCategories: EventCategory[];
}

/** The topics that the server last acknowledged. */
export interface TopicConfirmation {
  topics: string[];
  confirmedAt: string;
}

const ALERT_TOGGLES = Object.keys(TOPICS_BY_TOGGLE) as AlertToggle[];

function getCategoryTopic(category: EventCategory): Topic {
  return `events-${category}`;
}

export const TOPICS = [
  ...Object.values(TOPICS_BY_TOGGLE),
  ...EVENT_CATEGORIES.map(getCategoryTopic),
];

/** `eventsAll` overrides `eventCategories`. */
export function resolveTopics(preferences: AlertPreferences): Topic[] {
  const toggles = ALERT_TOGGLES.filter((toggle) => preferences[toggle]);
  const categories = preferences.eventsAll ? [] : preferences.eventCategories;
  return [
    ...toggles.map((toggle) => TOPICS_BY_TOGGLE[toggle]),
    ...categories.map(getCategoryTopic),
  ];
}

export function hasEnabledAlert(preferences: AlertPreferences): boolean {
  return resolveTopics(preferences).length > 0;
}

export function resolveMyCategories(preferences: AlertPreferences): EventCategory[] {
  return preferences.eventsAll ? EVENT_CATEGORIES : preferences.eventCategories;
}

export function getAlertKind(topic: Topic): AlertKind {
  if (topic.startsWith('events-')) {
    return 'eventsAll';
  }
  return ALERT_TOGGLES.find((toggle) => TOPICS_BY_TOGGLE[toggle] === topic) ?? 'unknown';
}

export function areTopicsConfirmed(confirmation: TopicConfirmation, topics: Topic[]): boolean {
  return (
    topics.length === confirmation.topics.length &&
    topics.every((topic) => confirmation.topics.includes(topic))
  );
}

export function isConfirmationCurrent(
  confirmation: TopicConfirmation,
  topics: Topic[],
  now: Instant,
): boolean {
  // A negative age means that the device's clock was corrected since.
  const ageMs = toEpochMs(now) - toEpochMs(confirmation.confirmedAt);
  return ageMs >= 0 && ageMs < CONFIRMATION_INTERVAL_MS && areTopicsConfirmed(confirmation, topics);
}
