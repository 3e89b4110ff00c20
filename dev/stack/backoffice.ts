import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { BACKOFFICE_PROJECT_DIRECTORY } from './paths';
import type { ProcessDefinition } from './processGroup';

interface BackofficeBuild {
  directory: string;
  deleteFiles: () => Promise<void>;
}

/** Builds the back office into a temporary directory. */
export async function buildBackoffice(): Promise<BackofficeBuild> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fanari-backoffice-'));
  await execa('vite', ['build', '--outDir', directory], {
    cwd: BACKOFFICE_PROJECT_DIRECTORY,
    preferLocal: true,
  });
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
