import path from 'node:path';

import { expect, test } from '@playwright/test';
import { execa } from 'execa';

import { ROOT_DIRECTORY } from '../dev/stack/paths';

async function readCommandJson(project: string, [executable, ...commandArguments]: string[]) {
  const { stdout } = await execa(executable, [...commandArguments, '--json'], {
    cwd: path.join(ROOT_DIRECTORY, project),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
    preferLocal: true,
  });
  return JSON.parse(stdout);
}

/** Runs the config plugins as `expo prebuild` does, but in memory. */
async function generateNativeConfig() {
  const config = await readCommandJson('mobile', ['expo', 'config', '--type', 'introspect']);
  return config._internal.modResults;
}

test('the generated Info.plist has the background audio mode', async () => {
  const { ios } = await generateNativeConfig();

  expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
});

test('the generated Android manifest has the media service and its permission', async () => {
  const { manifest } = (await generateNativeConfig()).android.manifest;

  expect(manifest.application[0].service).toContainEqual(
    expect.objectContaining({
      $: {
        'android:name': 'expo.modules.video.playbackService.ExpoVideoPlaybackService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    }),
  );
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK' },
  });
});

for (const project of ['mobile', 'dev/app']) {
  test(`the Android build of ${project} links the headphone module`, async () => {
    const { modules } = await readCommandJson(project, [
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      'android',
    ]);

    expect(JSON.stringify(modules)).toContain('gr.fanari.audiooutput.AudioOutputModule');
  });
}
