import { expect, test } from 'vitest';

import { buildEmptyDraft, selectVersion } from './drafts';
import { dailyInfo } from './islandDefinitions';
import { nowPlaying } from './radioDefinitions';

const NOW = new Date('2027-07-15T21:30:00Z');
const OPENED = {
  id: 'current',
  version: 1,
  record: { title: 'Kantada', artist: null },
  sourceId: null,
  isHidden: false,
  changedAt: NOW.toISOString(),
  changedBy: null,
  insecureUrlFields: [],
};

test('buildEmptyDraft uses null only where the schema allows it', () => {
  expect(buildEmptyDraft(nowPlaying, NOW)).toEqual({ title: '', artist: null });
});

test('buildEmptyDraft defaults to the island’s date', () => {
  expect(buildEmptyDraft(dailyInfo, NOW).date).toBe('2027-07-16');
});

test('selectVersion takes the latest version after an override', () => {
  expect(selectVersion(nowPlaying, OPENED, { ...OPENED, version: 2, isHidden: true })).toBe(2);
});

test('selectVersion keeps the opened version after a field changed', () => {
  const latest = { ...OPENED, version: 2, record: { title: 'Arietta', artist: null } };

  expect(selectVersion(nowPlaying, OPENED, latest)).toBe(1);
});
