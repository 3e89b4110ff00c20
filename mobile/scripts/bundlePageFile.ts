import { createHash } from 'node:crypto';

import { build, type BuildOptions } from 'esbuild';

/** Returns a script or style sheet with its imports, as text to inline in a WebView page. */
export async function bundlePageFile(
  entryPath: string,
  loader?: BuildOptions['loader'],
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome87', 'safari15'],
    loader,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns the Content-Security-Policy source that allows exactly this inline `script`. */
export function buildHashSource(script: string): string {
  return `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
}
