import { access } from 'node:fs/promises';

import getPort from 'get-port';

import { MAINTENANCE_DATABASE_URL, queryDatabase } from './database';
import { FANARI_EXECUTABLE } from './paths';
import { connectToRedis } from './redis';

interface Prerequisite {
  /** Rejects if the prerequisite is missing. */
  runCheck: () => Promise<unknown>;
  instruction: string;
}

const PREREQUISITES: Prerequisite[] = [
  {
    runCheck: () => access(FANARI_EXECUTABLE),
    instruction: "Install the server's packages with `poetry -P server install`",
  },
  {
    runCheck: () => queryDatabase(MAINTENANCE_DATABASE_URL, 'SELECT 1'),
    instruction: 'Start PostgreSQL, or set DATABASE_URL to a role that can create databases',
  },
  {
    runCheck: async () => (await connectToRedis()).close(),
    instruction: 'Start Redis, or set REDIS_URL',
  },
];

function requireFreePort(port: number): Prerequisite {
  return {
    runCheck: async () => {
      if ((await getPort({ port })) !== port) {
        throw new Error('address in use');
      }
    },
    instruction: `Stop the process that listens on port ${port}`,
  };
}

/** Returns one line for each missing prerequisite: what to do, and the cause. */
export async function findMissingPrerequisites(requiredPorts: number[] = []): Promise<string[]> {
  const lines: string[] = [];
  for (const { runCheck, instruction } of [
    ...PREREQUISITES,
    ...requiredPorts.map(requireFreePort),
  ]) {
    await runCheck().catch((error: NodeJS.ErrnoException) =>
      lines.push(`${instruction} (${error.message || error.code}).`),
    );
  }
  return lines;
}
