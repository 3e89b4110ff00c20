import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { afterEach, beforeEach, test } from 'node:test';

import { buildQuake } from '../src/builders';
import { listenOnPort } from '../src/listenOnPort';
import { createFixtureServer } from '../src/server';
import { buildLivePlaylist } from '../src/streams/cameraStream';

const servers = [];
let baseUrl;

async function startServer(server) {
  servers.push(server);
  return `http://127.0.0.1:${await listenOnPort(server, { host: '127.0.0.1', port: 0 })}`;
}

function sendRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
}

async function getJson(path) {
  return (await fetch(baseUrl + path)).json();
}

function setFault(target, mode) {
  return sendRequest('PUT', '/control/faults', { target, mode });
}

beforeEach(async () => {
  const apiUrl = await startServer(
    createServer((request, response) => response.end(JSON.stringify(request.url))),
  );
  baseUrl = await startServer(
    createFixtureServer({ publicUrl: 'http://example.com', apiUrl, mockRouters: [] }),
  );
});

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

test('/api requests are forwarded without their prefix', async () => {
  assert.equal(await getJson('/api/quakes?minMag=4'), '/quakes?minMag=4');
});

test('a fault affects only its target', async () => {
  await setFault('api', 'error');

  assert.equal((await fetch(`${baseUrl}/api/quakes`)).status, 500);
  assert.equal((await fetch(`${baseUrl}/sources/quakes`)).status, 200);
});

test('the drop switch closes the connection without a response', async () => {
  await setFault('api', 'drop');

  await assert.rejects(fetch(`${baseUrl}/api/quakes`));
});

test('an unknown fault mode is refused, and the error names the field', async () => {
  const response = await setFault('api', 'slow');

  assert.equal(response.status, 422);
  assert.match((await response.json()).detail, /mode/);
});

test('a published record replaces the fixture with the same id', async () => {
  const expectedQuake = buildQuake({ id: 'quake-1' });

  await sendRequest('POST', '/control/records/quakes', [expectedQuake]);

  const quakes = await getJson('/sources/quakes');
  assert.deepEqual(
    quakes.filter(({ id }) => id === 'quake-1'),
    [expectedQuake],
  );
});

test('the top-beach scenario promotes the second beach', async () => {
  await sendRequest('POST', '/control/scenarios/top-beach');

  const beachRanks = await getJson('/sources/beach-ranks');
  assert.equal(beachRanks.find(({ rank }) => rank === 1).beachId, 'antisamos');
});

for (const target of ['api', 'sources']) {
  test(`the drop switch of ${target} cuts an open radio stream`, async () => {
    const response = await fetch(`${baseUrl}/streams/radio.mp3`);

    await setFault(target, 'drop');

    await assert.rejects(response.arrayBuffer());
  });
}

test('a refused radio connection is counted', async () => {
  await setFault('sources', 'drop');

  await fetch(`${baseUrl}/streams/radio.mp3`, { headers: { Range: 'bytes=0-' } });

  assert.deepEqual(await getJson('/control/radio-connections'), { totalCount: 1, openCount: 0 });
});

test('a request to resume the radio stream at an offset is not counted', async () => {
  await fetch(`${baseUrl}/streams/radio.mp3`, { headers: { Range: 'bytes=70000-' } });

  assert.deepEqual(await getJson('/control/radio-connections'), { totalCount: 0, openCount: 0 });
});

test('an episode is served by byte range', async () => {
  const response = await fetch(`${baseUrl}/media/audio/episode-120.mp3`, {
    headers: { Range: 'bytes=100-199' },
  });

  assert.equal(response.status, 206);
  assert.equal((await response.arrayBuffer()).byteLength, 100);
});

test('the discontinuity sequence advances when a repetition leaves the playlist', () => {
  assert.match(buildLivePlaylist(7.9), /MEDIA-SEQUENCE:1\n#EXT-X-DISCONTINUITY-SEQUENCE:0\n/);
  assert.match(buildLivePlaylist(8), /MEDIA-SEQUENCE:2\n#EXT-X-DISCONTINUITY-SEQUENCE:1\n/);
});
