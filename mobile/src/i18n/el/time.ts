import type { time as english } from '../en/time';
import type { Translation } from '../translation';

export const time: Translation<typeof english> = {
  today: 'Σήμερα',
  tomorrow: 'Αύριο',
  yesterday: 'Χθες',
  now: 'Τώρα',
  justNow: 'Μόλις τώρα',
  minutes_one: '{{count}} λεπτό',
  minutes_other: '{{count}} λεπτά',
  hours_one: '{{count}} ώρα',
  hours_other: '{{count}} ώρες',
  ago: 'πριν {{duration}}',
  islandTimeNote: 'Όλα σε ώρα νησιού (τώρα {{time}})',
  onIsland: '{{time}} στο νησί',
};
