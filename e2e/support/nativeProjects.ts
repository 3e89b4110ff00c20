import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base } from '@playwright/test';
import { execa } from 'execa';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

type Project = 'mobile' | 'dev/app';

export interface AndroidManifest {
  'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[];
  application: Record<string, unknown>[];
}

interface NativeConfig {
  ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
  android: { manifest: { manifest: AndroidManifest } };
}

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];

export function runCommand(
  directory: string,
  [executable, ...commandArguments]: string[],
  apiUrl = 'https://api.example.com',
) {
  return execa(executable, commandArguments, {
    cwd: path.resolve(ROOT_DIRECTORY, directory),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    preferLocal: true,
    stdin: 'ignore',
  });
}

async function readCommandJson(project: Project, command: string[]) {
  const { stdout } = await runCommand(project, [...command, '--json']);
  return JSON.parse(stdout);
}

/** Runs the config plugins as `expo prebuild` does, but in memory. */
async function generateNativeConfig(project: Project): Promise<NativeConfig> {
  const config = await readCommandJson(project, ['expo', 'config', '--type', 'introspect']);
  return config._internal.modResults;
}

/** `resolve` lists the Expo modules that a build links, and `react-native-config` the others. */
export function runAutolinking(
  project: Project,
  command: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
) {
  return readCommandJson(project, ['expo-modules-autolinking', command, '--platform', platform]);
}

interface NativeProjectFixtures {
  releaseConfig: NativeConfig;
  devConfig: NativeConfig;
  /** Reads a file that `expo prebuild` wrote for the release, in a temporary copy of mobile/. */
  readGeneratedFile: (relativePath: string) => Promise<string>;
}

export const test = base.extend<object, NativeProjectFixtures>({
  releaseConfig: [
    async ({}, provide) => provide(await generateNativeConfig('mobile')),
    { scope: 'worker' },
  ],
  devConfig: [
    async ({}, provide) => provide(await generateNativeConfig('dev/app')),
    { scope: 'worker' },
  ],
  readGeneratedFile: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'fanari-prebuild-'));
      await symlink(
        path.join(ROOT_DIRECTORY, 'node_modules'),
        path.join(directory, 'node_modules'),
      );
      for (const name of PREBUILD_INPUTS) {
        const inputPath = path.join(ROOT_DIRECTORY, 'mobile', name);
        await cp(inputPath, path.join(directory, name), { recursive: true });
      }
      await runCommand(directory, ['expo', 'prebuild', '--no-install']);
      await provide((relativePath) => readFile(path.join(directory, relativePath), 'utf8'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
