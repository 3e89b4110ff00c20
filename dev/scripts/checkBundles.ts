/** Exports the release bundles, and fails if one is too large or holds a module from dev/. */
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportApp } from '../stack/exportApp';
import { ROOT_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_080_000;
const ENTRY_MODULE_PATH = '/mobile/index.ts';

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function findBundleErrors(outputDirectory: string, platform: string): Promise<string[]> {
  const { fileMetadata } = await readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { size: bundleBytes } = await stat(bundlePath);
  // Module paths are relative to the workspace root, with a leading slash.
  const { sources: modulePaths } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform}: ${bundleBytes} bytes, ${modulePaths.length} modules`);

  const errors = modulePaths
    .filter((modulePath) => modulePath.startsWith('/dev/'))
    .map((modulePath) => `bundle contains ${modulePath}`);
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    errors.push(`source map lacks ${ENTRY_MODULE_PATH}, so its paths cannot be checked`);
  }
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    errors.push(`bundle of ${bundleBytes} bytes exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  return errors;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fanari-bundles-'));
try {
  await exportApp({
    projectDirectory: path.join(ROOT_DIRECTORY, 'mobile'),
    outputDirectory,
    flags: ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
    environment: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
  for (const platform of PLATFORMS) {
    for (const error of await findBundleErrors(outputDirectory, platform)) {
      console.error(`${platform}: ${error}`);
      process.exitCode = 1;
    }
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
