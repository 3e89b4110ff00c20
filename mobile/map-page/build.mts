import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildHashSource, bundlePageFile } from '../scripts/bundlePageFile';

const OUTPUT_PATH = path.join(import.meta.dirname, 'dist/map.html');

// Leaflet's style sheet refers to images of controls that the page does not use.
const LOADERS = { '.geojson': 'json', '.png': 'empty' } as const;

const script = await bundlePageFile(path.join(import.meta.dirname, 'src/main.ts'), LOADERS);
const style = await bundlePageFile(path.join(import.meta.dirname, 'src/map.css'), LOADERS);

// The WebView service adds the app's font as an inline style with a data URL.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${buildHashSource(script)}`,
  "style-src 'unsafe-inline'",
  'font-src data:',
].join('; ');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fanari</title>
<style>${style}</style>
</head>
<body>
<div id="map"></div>
<script>${script}</script>
</body>
</html>
`;

await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, html);
