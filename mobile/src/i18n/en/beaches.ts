export const beaches = {
  title: 'Top 10 beaches',
  updatedAt: 'Updated at {{time}}',
  updatedOnDate: 'Updated at {{time}}, {{date}}',
  earlierList: 'This list is from {{date}}. Today’s isn’t available yet.',
  rankToday: 'No. {{rank}} today',
  rankOnDate: 'No. {{rank}} on {{date}}',
  reason: 'Why it made the list',
  showOnMap: 'Show on map',
  distance: '{{distance}} km from {{town}}',
  mapLabel: 'Map showing {{name}}',
  loadFailed: 'Beaches didn’t load',
  empty: {
    title: 'No Top 10 yet',
    message: 'Our editors haven’t published a list. Please look again later.',
  },
  unlisted: {
    title: 'Not in the Top 10',
    message: 'The list changes every day, and this beach isn’t on the latest one.',
    action: 'See the Top 10',
  },
  noLocation: 'This beach isn’t on the map yet',
} as const;
