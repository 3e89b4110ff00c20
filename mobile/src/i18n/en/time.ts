export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  now: 'Now',
  justNow: 'Just now',
  minutes_one: '{{count}} min',
  minutes_other: '{{count}} min',
  hours_one: '{{count}} h',
  hours_other: '{{count}} h',
  ago: '{{duration}} ago',
  islandTimeNote: 'Times are island time, now {{time}}',
  onIsland: '{{time}} on the island',
} as const;
