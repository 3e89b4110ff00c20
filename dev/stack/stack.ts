import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { startFixtureServer } from '@fanari/fixture-server/src/start';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

import { defineBackofficeDevServer } from './backoffice';
import { createMissingDatabase } from './database';
import { FANARI_EXECUTABLE, PYTHON_EXECUTABLE, ROOT_DIRECTORY } from './paths';
import { type ProcessDefinition, ProcessGroup } from './processGroup';
import { REDIS_URL } from './redis';
import { TEST_LOGINS } from './testLogins';

export const LOOPBACK_HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

interface StackOptions {
  databaseUrl: string;
  redisKeyPrefix: string;
  /** Receives uploads and the push mocks' credentials. */
  stateDirectory: string;
  /** The host in media and mail URLs. Unless it is `LOOPBACK_HOST`, every interface is bound. */
  publicHost: string;
  apiPort: number;
  fixtureServerPort: number;
  /** Starts the back office's dev server. Without it, the API serves `BACKOFFICE_DIRECTORY`. */
  backofficePort?: number;
  pollIntervalSeconds: number;
  writeLog: (line: string) => void;
}

export interface Stack {
  apiUrl: string;
  backofficeUrl: string;
  fixtureServerUrl: string;
  databaseUrl: string;
  processes: ProcessGroup;
}

function listServerProcesses(host: string, apiPort: number): ProcessDefinition[] {
  return [
    { name: 'api', command: [FANARI_EXECUTABLE, 'serve', `--host=${host}`, `--port=${apiPort}`] },
    {
      name: 'worker',
      command: [FANARI_EXECUTABLE, 'worker', '--queue=default', '--concurrency=4'],
    },
    {
      name: 'urgent-worker',
      command: [FANARI_EXECUTABLE, 'worker', '--queue=urgent', '--concurrency=2'],
    },
    { name: 'scheduler', command: [FANARI_EXECUTABLE, 'scheduler'] },
  ];
}

async function prepareDatabase(
  options: StackOptions,
  environment: Record<string, string>,
): Promise<void> {
  const runCommand = execa({ env: environment, cwd: ROOT_DIRECTORY });
  const sourcesUrl = `http://${LOOPBACK_HOST}:${options.fixtureServerPort}/sources`;
  await createMissingDatabase(options.databaseUrl);
  await runCommand`${FANARI_EXECUTABLE} migrate`;
  await Promise.all([
    runCommand`${PYTHON_EXECUTABLE} dev/stack/seed_sources.py ${sourcesUrl} ${options.pollIntervalSeconds}`,
    ...Object.entries(TEST_LOGINS).map(([role, { email, password }]) =>
      runCommand(
        FANARI_EXECUTABLE,
        ['staff', 'create', email, `--role=${role}`, '--password-stdin', '--if-missing'],
        { input: password },
      ),
    ),
  ]);
}

async function waitUntilReady({ apiUrl, processes }: Stack): Promise<void> {
  const isReady = (): Promise<boolean> => {
    processes.stopSignal.throwIfAborted();
    return fetch(`${apiUrl}/ready`).then(
      (response) => response.ok,
      () => false,
    );
  };
  await pWaitFor(isReady, { interval: 200, timeout: START_TIMEOUT_MS });
}

/** Starts the fixture server and the real server on it, runs `callback`, and stops them. */
export async function runWithStack(
  options: StackOptions,
  callback: (stack: Stack) => Promise<void>,
): Promise<void> {
  const { publicHost, apiPort, fixtureServerPort, backofficePort, stateDirectory } = options;
  const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  const publicUrl = `http://${publicHost}:${backofficePort ?? apiPort}`;
  const stack: Stack = {
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    backofficeUrl: `${publicUrl}/backoffice/`,
    fixtureServerUrl: `http://${publicHost}:${fixtureServerPort}`,
    databaseUrl: options.databaseUrl,
    processes: new ProcessGroup(options.writeLog),
  };
  const uploadDirectory = path.join(stateDirectory, 'uploads');
  await mkdir(uploadDirectory, { recursive: true });

  const fixtureServer = await startFixtureServer({
    host: listenHost,
    port: fixtureServerPort,
    publicUrl: stack.fixtureServerUrl,
    apiUrl: stack.apiUrl,
    stateDirectory,
  });
  const environment = {
    ...fixtureServer.serverEnvironment,
    ALLOWED_PRIVATE_HOSTS: `${LOOPBACK_HOST},localhost,${publicHost}`,
    DATABASE_URL: options.databaseUrl,
    MAIL_FROM: 'fanari@example.com',
    PUBLIC_URL: publicUrl,
    PYTHONUNBUFFERED: '1',
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
    REDIS_KEY_PREFIX: options.redisKeyPrefix,
    REDIS_URL,
    STAFF_TOKEN_SECRET: randomBytes(32).toString('hex'),
    UPLOAD_DIRECTORY: uploadDirectory,
  };

  try {
    await prepareDatabase(options, environment);
    for (const definition of listServerProcesses(listenHost, apiPort)) {
      stack.processes.startProcess({ ...definition, environment });
    }
    if (backofficePort) {
      stack.processes.startProcess(
        defineBackofficeDevServer(listenHost, backofficePort, stack.apiUrl),
      );
    }
    await waitUntilReady(stack);
    await callback(stack);
  } finally {
    await stack.processes.stopProcesses();
    fixtureServer.close();
  }
}
