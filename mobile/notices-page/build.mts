/** Builds the page of licence notices from texts/ and from the installed packages' own files. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { bundlePageFile } from '../scripts/bundlePageFile';
import { escapeHtml } from '../src/domain/html';

const APP_DIRECTORY = path.dirname(import.meta.dirname);
const TEXT_DIRECTORY = path.join(import.meta.dirname, 'texts');
const OUTPUT_PATH = path.join(import.meta.dirname, 'dist/notices.html');
const NOTICE_FILE_NAME = /^(licen[cs]e|notice|copying)/i;

/** Development dependencies that ship inside the map page. */
const MAP_PACKAGE_NAMES = ['leaflet', 'geojson-vt'];

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

interface Notice {
  title: string;
  text: string;
}

function readManifest(packageDirectory: string): Manifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot do this for a package whose `exports` omit its manifest. */
function findPackageDirectory(name: string, dependentDirectory: string): string {
  const { resolve } = createRequire(path.join(dependentDirectory, 'package.json'));
  const packageDirectory = resolve
    .paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find(existsSync);
  if (!packageDirectory) {
    throw new Error(`package is not installed (name=${name})`);
  }
  return packageDirectory;
}

function listDependencyDirectories(packageDirectory: string): string[] {
  const names = Object.keys(readManifest(packageDirectory).dependencies ?? {});
  return names.map((name) => findPackageDirectory(name, packageDirectory));
}

/** Lists the direct dependencies first, then theirs. */
function listPackageDirectories(): string[] {
  const directories = new Set([
    ...MAP_PACKAGE_NAMES.map((name) => findPackageDirectory(name, APP_DIRECTORY)),
    ...listDependencyDirectories(APP_DIRECTORY),
  ]);
  // A set's iterator also visits the entries that are added during the loop.
  for (const directory of directories) {
    listDependencyDirectories(directory).forEach((dependency) => directories.add(dependency));
  }
  return [...directories];
}

function readPackageNotice(packageDirectory: string): Notice {
  const { name, license } = readManifest(packageDirectory);
  const texts = readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_NAME.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8'));
  return { title: name, text: texts.length > 0 ? texts.join('\n\n') : `Licence: ${license}` };
}

function readTextNotice(fileName: string): Notice {
  const text = readFileSync(path.join(TEXT_DIRECTORY, fileName), 'utf8');
  return { title: path.parse(fileName).name, text };
}

function renderNotice({ title, text }: Notice): string {
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  return `<details><summary>${escapeHtml(title)}</summary>${paragraphs.join('')}</details>`;
}

const textNotices = readdirSync(TEXT_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.txt'))
  .map(readTextNotice);
const packageNotices = listPackageDirectories().map(readPackageNotice);

// Several installed versions of one package usually have the same notice.
const sections = new Set([...textNotices, ...packageNotices].map(renderNotice));
const template = readFileSync(path.join(import.meta.dirname, 'template.html'), 'utf8');
const script = await bundlePageFile(path.join(import.meta.dirname, 'main.ts'));
const html = template
  .replace('<!-- script -->', () => `<script>${script}</script>`)
  .replace('<!-- notices -->', () => [...sections].join('\n'));

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, html);
