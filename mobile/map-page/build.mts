import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const OUTPUT_PATH = path.join(import.meta.dirname, 'dist/map.html');

async function bundleFile(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome87', 'safari15'],
    // Leaflet's style sheet refers to images of controls that the page does not use.
    loader: { '.geojson': 'json', '.png': 'empty' },
  });
  return outputFiles.map((file) => file.text).join('');
}

const [script, style] = await Promise.all([bundleFile('src/main.ts'), bundleFile('src/map.css')]);

// The WebView service adds the app's font as an inline style with a data URL.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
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
