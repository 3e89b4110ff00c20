import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runAutolinking, type AndroidManifest } from './nativeProjects';

interface AndroidLibrary {
  sourceDir: string;
}

const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"/g;

async function listLinkedLibraries(): Promise<AndroidLibrary[]> {
  const { modules } = await runAutolinking('mobile', 'resolve', 'android');
  const { dependencies } = await runAutolinking('mobile', 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }: { projects: AndroidLibrary[] }) => projects),
    ...Object.values<{ platforms: { android: AndroidLibrary } }>(dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
}

function readLibraryPermissions({ sourceDir }: AndroidLibrary): string[] {
  const manifestPath = path.join(sourceDir, 'src/main/AndroidManifest.xml');
  const manifestXml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifestXml.matchAll(PERMISSION_ELEMENT)].map(([, name]) => name);
}

/** Merges permissions as Gradle does, but without the libraries that it downloads from Maven. */
export async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const names = new Set((await listLinkedLibraries()).flatMap(readLibraryPermissions));
  for (const { $: attributes } of appManifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      names.delete(attributes['android:name']);
    } else {
      names.add(attributes['android:name']);
    }
  }
  return [...names].sort();
}
