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

/** Returns the path of each platform's bundle. */
async function exportBundles(outputDirectory: string, flags: string[]): Promise<string[]> {
  await exportApp({
    projectDirectory: path.join(ROOT_DIRECTORY, 'mobile'),
    outputDirectory,
    flags: [...flags, ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
    environment: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
  const { fileMetadata } = await readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  return PLATFORMS.map((platform) => path.join(outputDirectory, fileMetadata[platform].bundle));
}

function getPlatform(bundlePath: string): string {
  return path.basename(path.dirname(bundlePath));
}

function reportError(bundlePath: string, message: string): void {
  console.error(`${getPlatform(bundlePath)}: ${message}`);
  process.exitCode = 1;
}

async function checkSize(bundlePath: string): Promise<void> {
  const { size: bundleBytes } = await stat(bundlePath);
  console.log(`${getPlatform(bundlePath)}: ${bundleBytes} bytes`);
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    reportError(bundlePath, `bundle exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
}

async function checkModules(bundlePath: string): Promise<void> {
  // Module paths are relative to the workspace root, with a leading slash.
  const { sources: modulePaths } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  for (const modulePath of modulePaths.filter((candidate) => candidate.startsWith('/dev/'))) {
    reportError(bundlePath, `bundle contains ${modulePath}`);
  }
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    reportError(
      bundlePath,
      `source map lacks ${ENTRY_MODULE_PATH}, so its paths cannot be checked`,
    );
  }
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fanari-bundles-'));
try {
  // --source-maps moves the debug information out of a bundle, so size needs its own export.
  const plainBundles = await exportBundles(path.join(outputDirectory, 'plain'), []);
  await Promise.all(plainBundles.map(checkSize));

  const mappedBundles = await exportBundles(path.join(outputDirectory, 'mapped'), [
    '--source-maps',
  ]);
  await Promise.all(mappedBundles.map(checkModules));
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
