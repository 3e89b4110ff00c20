/** Runs the push mocks without the fixture server, for the integration tests and the benchmark. */
import { parseArgs } from 'node:util';

import express from 'express';
import { z } from 'zod';

import { MOCK_HOST } from './credentials';
import { startPushMocks } from './startPushMocks';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string' },
    'state-directory': { type: 'string' },
    'latency-ms': { type: 'string', default: '0' },
    'count-only': { type: 'boolean', default: false },
  },
});

const { router, serverEnvironment } = await startPushMocks({
  stateDirectory: z.string('--state-directory is required').parse(options['state-directory']),
  latencyMs: Number(options['latency-ms']),
  shouldStorePushes: !options['count-only'],
});

express()
  .use(router)
  .get('/control/server-environment', (_request, response) => {
    response.json(serverEnvironment);
  })
  .listen(Number(options.port), MOCK_HOST);
