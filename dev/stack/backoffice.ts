import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

import { BACKOFFICE_PROJECT_DIRECTORY } from './paths';
import type { ProcessDefinition } from './processGroup';

const BUILD_TIMEOUT_MS = 300_000;

interface BackofficeBuild {
  directory: string;
  deleteFiles: () => Promise<void>;
}

/** Returns false while a concurrent test run holds Vite's lock on the project. */
async function runBuild(outputDirectory: string): Promise<boolean> {
  const result = await execa('vite', ['build', '--outDir', outputDirectory], {
    cwd: BACKOFFICE_PROJECT_DIRECTORY,
    preferLocal: true,
    reject: false,
  });
  if (result.failed && !result.stderr.includes('Found another Vite build process')) {
    throw result;
  }
  return !result.failed;
}

/** Builds the back office into a temporary directory. */
export async function buildBackoffice(): Promise<BackofficeBuild> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fanari-backoffice-'));
  await pWaitFor(() => runBuild(directory), { interval: 1000, timeout: BUILD_TIMEOUT_MS });
  return { directory, deleteFiles: () => rm(directory, { recursive: true }) };
}

export function defineBackofficeDevServer(
  host: string,
  port: number,
  apiUrl: string,
): ProcessDefinition {
  return {
    name: 'backoffice',
    command: ['vite', `--host=${host}`, `--port=${port}`, '--logLevel=warn', '--clearScreen=false'],
    directory: BACKOFFICE_PROJECT_DIRECTORY,
    environment: { API_URL: apiUrl },
  };
}
