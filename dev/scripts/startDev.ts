import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { DEV_DATABASE_URL } from '../stack/database';
import { DEV_APP_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { findMissingPrerequisites } from '../stack/prerequisites';
import { LOOPBACK_HOST, runWithStack, type Stack } from '../stack/stack';
import { TEST_LOGINS } from '../stack/testLogins';

const SERVER_PORTS = { api: 8000, backoffice: 5173, fixtureServer: 8090 };
const APP_PORT = 8081;

const { values: flags } = parseArgs({ options: { 'without-app': { type: 'boolean' } } });
const includesApp = !flags['without-app'];
const publicHost = process.env.DEV_HOST ?? findLanAddress() ?? LOOPBACK_HOST;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function printAddresses({ apiUrl, backofficeUrl, fixtureServerUrl }: Stack): void {
  const logins = Object.entries(TEST_LOGINS);
  const rows = [
    ...(includesApp ? [['App in a browser', `http://localhost:${APP_PORT}`]] : []),
    ['Back office', backofficeUrl],
    ['Control page', fixtureServerUrl],
    ['API', apiUrl],
    ...logins.map(([role, { email, password }]) => [`Test ${role}`, `${email}  ${password}`]),
  ];
  const table = rows.map(([label, value]) => `  ${label.padEnd(20)}${value}`).join('\n');
  console.log(`\nFanari is running. Ctrl-C stops it.\n\n${table}\n`);
}

/** Expo needs the terminal for its QR code and key commands, and exits on Ctrl-C. */
async function runExpo(stopSignal: AbortSignal): Promise<void> {
  const { exitCode } = await execa('expo', ['start', '--go', '--port', String(APP_PORT)], {
    cwd: DEV_APP_DIRECTORY,
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: publicHost, EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: stopSignal,
    reject: false,
  });
  process.exitCode = exitCode;
}

const missingPrerequisites = await findMissingPrerequisites([
  ...Object.values(SERVER_PORTS),
  ...(includesApp ? [APP_PORT] : []),
]);
if (missingPrerequisites.length > 0) {
  console.error(missingPrerequisites.join('\n'));
  process.exit(1);
}

const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort());
process.on('SIGTERM', () => interruption.abort());

const stackOptions = {
  databaseUrl: DEV_DATABASE_URL,
  redisKeyPrefix: 'fanari_dev',
  stateDirectory: path.join(ROOT_DIRECTORY, 'dev/.state'),
  publicHost,
  apiPort: SERVER_PORTS.api,
  fixtureServerPort: SERVER_PORTS.fixtureServer,
  backofficePort: SERVER_PORTS.backoffice,
  pollIntervalSeconds: 5,
  writeLog: console.log,
};

await runWithStack(stackOptions, async (stack) => {
  const stopSignal = AbortSignal.any([interruption.signal, stack.processes.stopSignal]);
  stopSignal.throwIfAborted();
  printAddresses(stack);
  await (includesApp ? runExpo(stopSignal) : once(stopSignal, 'abort'));
  stopSignal.throwIfAborted();
}).catch((error: Error) => {
  if (!interruption.signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
});
