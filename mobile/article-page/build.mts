import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildHashSource, bundlePageFile } from '../scripts/bundlePageFile';

const OUTPUT_PATH = path.join(import.meta.dirname, 'dist/article.html');

const template = await readFile(path.join(import.meta.dirname, 'template.html'), 'utf8');
const script = await bundlePageFile(path.join(import.meta.dirname, 'main.ts'));
const html = template
  .replace('SCRIPT_HASH', buildHashSource(script))
  .replace('<!-- script -->', () => `<script>${script}</script>`);

await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, html);
