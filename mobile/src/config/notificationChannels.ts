/** The Android channels that the server names in its payloads. */
export const ANDROID_CHANNEL_IDS = [
  'breaking',
  'quakes',
  'cruise',
  'topbeach',
  'events-concert',
  'events-theatre',
  'events-festival',
  'events-sport',
  'events-other',
  'quiet',
] as const;

export const ALL_CHANNEL_IDS = [...ANDROID_CHANNEL_IDS, 'reminders'] as const;

export type ChannelId = (typeof ALL_CHANNEL_IDS)[number];
