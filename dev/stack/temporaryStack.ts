import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { buildDatabaseUrl, dropDatabase } from './database';
import { deleteRedisKeys } from './redis';
import { LOOPBACK_HOST, runWithStack, type Stack } from './stack';

/** Runs `callback` with a stack of its own database, ports and Redis keys, then deletes them. */
export async function runWithTemporaryStack(
  writeLog: (line: string) => void,
  callback: (stack: Stack) => Promise<void>,
): Promise<void> {
  const stackName = `fanari_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(stackName);
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'fanari-stack-'));
  const options = {
    databaseUrl,
    redisKeyPrefix: stackName,
    stateDirectory,
    publicHost: LOOPBACK_HOST,
    apiPort: await getPort(),
    fixtureServerPort: await getPort(),
    // Tests request each poll, so none runs at an unpredictable moment.
    pollIntervalSeconds: 3600,
    writeLog,
  };
  try {
    await runWithStack(options, callback);
  } finally {
    await dropDatabase(databaseUrl);
    await deleteRedisKeys(stackName);
    await rm(stateDirectory, { recursive: true });
  }
}
