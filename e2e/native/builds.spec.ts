import { expect } from '@playwright/test';

import { runAutolinking, runCommand, test } from '../support/nativeProjects';

for (const apiUrl of ['', 'http://api.example.com']) {
  test(`a release export fails with the API URL "${apiUrl}"`, async () => {
    await expect(runCommand('mobile', ['expo', 'export'], apiUrl)).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  });
}

for (const platform of ['android', 'apple'] as const) {
  test(`a release for ${platform} links no development client`, async () => {
    const { modules } = await runAutolinking('mobile', 'resolve', platform);

    expect(JSON.stringify(modules)).not.toContain('expo-dev-');
  });
}

test('a development build has the iOS capabilities of a release', ({
  releaseConfig,
  devConfig,
}) => {
  const { UIApplicationSceneManifest, UIBackgroundModes, UISupportedInterfaceOrientations } =
    releaseConfig.ios.infoPlist;

  expect(devConfig.ios).toMatchObject({
    entitlements: releaseConfig.ios.entitlements,
    infoPlist: { UIApplicationSceneManifest, UIBackgroundModes, UISupportedInterfaceOrientations },
  });
});

test('a development build has the Android capabilities of a release', ({
  releaseConfig,
  devConfig,
}) => {
  const { manifest } = releaseConfig.android.manifest;
  const [{ service, 'meta-data': metadata }] = manifest.application;

  expect(devConfig.android.manifest.manifest).toMatchObject({
    'uses-permission': manifest['uses-permission'],
    application: [{ service, 'meta-data': metadata }],
  });
});
