import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { addHours, addSeconds } from 'date-fns';

import { FIXTURE_BUILDERS } from '../src/fixtures';
import { createFixtureContext } from '../src/fixtures/context';
import { getIslandDate } from '../src/islandTime';
import { MEDIA_DIRECTORY } from '../src/paths';
import { RECORD_TYPES } from '../src/records';

const PUBLIC_URL = 'http://fixtures.example.com';
const STARTED_AT = new Date('2027-06-29T07:12:00Z');
// Covers the day on which the island's clocks go back.
const HOURLY_TIMES = Array.from({ length: 48 }, (_, index) =>
  addHours('2027-10-30T00:58:00Z', index),
);

function buildRecords(type, now = STARTED_AT, startedAt = STARTED_AT) {
  return FIXTURE_BUILDERS[type](createFixtureContext(PUBLIC_URL, startedAt, now));
}

test('no fixture changes between two consecutive polls', () => {
  for (const type of RECORD_TYPES) {
    assert.deepEqual(buildRecords(type, addSeconds(STARTED_AT, 10)), buildRecords(type), type);
  }
});

test('the types that can alert keep their ids from day to day', () => {
  for (const type of ['articles', 'quakes', 'events', 'cruise-calls']) {
    const expectedIds = buildRecords(type).map(({ id }) => id);

    const laterIds = buildRecords(type, addHours(STARTED_AT, 72)).map(({ id }) => id);

    assert.deepEqual(laterIds, expectedIds, type);
  }
});

test('a flight is still due today at every hour', () => {
  for (const now of HOURLY_TIMES) {
    const dueFlights = buildRecords('flights', now).filter(
      ({ scheduledAt, status }) =>
        getIslandDate(scheduledAt) === getIslandDate(now) && status === 'scheduled',
    );

    assert.notEqual(dueFlights.length, 0, now.toISOString());
  }
});

test('a cruise ship is in port whatever the start time', () => {
  for (const now of HOURLY_TIMES) {
    const callsInPort = buildRecords('cruise-calls', now, now).filter(
      ({ arriveAt, departAt }) => new Date(arriveAt) <= now && now < new Date(departAt),
    );

    assert.notEqual(callsInPort.length, 0, now.toISOString());
  }
});

test('every media URL names an existing file', () => {
  const serializedRecords = JSON.stringify(RECORD_TYPES.map((type) => buildRecords(type)));
  const mediaPaths = serializedRecords.match(/(?<=\/media)\/[^"?\\]+/g);

  const missingPaths = mediaPaths.filter((mediaPath) => !existsSync(MEDIA_DIRECTORY + mediaPath));

  assert.deepEqual(missingPaths, []);
});
