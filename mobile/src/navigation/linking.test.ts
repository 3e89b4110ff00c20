import { findFocusedRoute } from '@react-navigation/native';

import { linking } from './linking';

function resolvePath(path: string) {
  return findFocusedRoute(linking.getStateFromPath!(path, linking.config)!);
}

test.each([
  ['/', { name: 'Home' }],
  ['/articles/a1', { name: 'Article', params: { id: 'a1' } }],
  ['/quakes/q43', { name: 'Quake', params: { id: 'q43' } }],
  ['/events', { name: 'Events' }],
  ['/events/e7', { name: 'Event', params: { id: 'e7' } }],
  ['/live', { name: 'Live' }],
  ['/live/earthquakes', { name: 'Live', params: { segment: 'earthquakes' } }],
  ['/cruise', { name: 'Live', params: { segment: 'vessels', vesselTab: 'cruise' } }],
  ['/radio/schedule', { name: 'RadioSchedule' }],
  ['/beaches/myrtos/map', { name: 'BeachMap', params: { id: 'myrtos' } }],
  ['/ferries', { name: 'NotFound' }],
  ['/articles/%E0%A4%A', { name: 'NotFound' }],
])('%s opens %j', (path, expectedRoute) => {
  expect(resolvePath(path)).toMatchObject(expectedRoute);
});

test('an unknown Live segment is ignored', () => {
  expect(resolvePath('/live/ferries')).toEqual({ name: 'Live', path: '/live/ferries', params: {} });
});
