export const search = {
  title: 'Search',
  placeholder: 'Stories, events and words',
  introTitle: 'Search on your phone',
  coverage:
    'Search covers what is downloaded or saved on this phone: {{stories}}, {{events}} and {{words}}.',
  privacy: 'It works offline, and what you type is never sent anywhere.',
  noResults: 'Nothing found',
  storyCount_one: '{{count}} story',
  storyCount_other: '{{count}} stories',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  wordCount_one: '{{count}} dialect word',
  wordCount_other: '{{count}} dialect words',
} as const;
