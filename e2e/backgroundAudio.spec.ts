import { expect } from '@playwright/test';

import { runAutolinking, test } from './support/nativeProjects';

test('the generated Info.plist has the background audio mode', ({ releaseConfig }) => {
  expect(releaseConfig.ios.infoPlist.UIBackgroundModes).toContain('audio');
});

test('the generated Android manifest has the media service and its permission', ({
  releaseConfig,
}) => {
  const { manifest } = releaseConfig.android.manifest;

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

for (const project of ['mobile', 'dev/app'] as const) {
  test(`the Android build of ${project} links the headphone module`, async () => {
    const { modules } = await runAutolinking(project, 'resolve', 'android');

    expect(JSON.stringify(modules)).toContain('gr.fanari.audiooutput.AudioOutputModule');
  });
}
