import { expect } from '@playwright/test';

import { test } from '../support/nativeProjects';

const PRIVACY_MANIFEST_PATH = 'ios/Fanari/PrivacyInfo.xcprivacy';

test('the bundle identifier is the published one', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile('ios/Fanari.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?gr\.fanari\.app"?;/,
  );
});

test('the app adopts the scene life cycle, which the iOS 27 SDK requires at launch', ({
  releaseConfig,
}) => {
  expect(releaseConfig.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('the app opens only its own schemes', ({ releaseConfig }) => {
  expect(releaseConfig.ios.infoPlist.CFBundleURLTypes).toEqual([
    { CFBundleURLSchemes: ['fanari', 'gr.fanari.app'] },
  ]);
});

test('the app asks for no protected resource', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile('ios/Fanari/Info.plist')).not.toContain('UsageDescription');
});

test('push is the only entitlement', ({ releaseConfig }) => {
  expect(Object.keys(releaseConfig.ios.entitlements)).toEqual(['aps-environment']);
});

test('http to the internet is refused', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile('ios/Fanari/Info.plist')).toMatch(
    /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
  );
});

test('the system offers English and Greek for the app', ({ releaseConfig }) => {
  expect(releaseConfig.ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'el']);
});

test('landscape is allowed, so that the camera screen can select it', ({ releaseConfig }) => {
  expect(releaseConfig.ios.infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('the app has its store icon', async ({ readGeneratedFile }) => {
  expect(
    await readGeneratedFile('ios/Fanari/Images.xcassets/AppIcon.appiconset/Contents.json'),
  ).toContain('App-Icon-1024x1024@1x.png');
});

test('the splash screen shows the logo', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile('ios/Fanari/SplashScreen.storyboard')).toContain(
    'image="SplashScreenLogo"',
  );
});

test('the privacy manifest declares no tracking', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile(PRIVACY_MANIFEST_PATH)).toMatch(
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
});

test('the privacy manifest declares the restricted APIs that the libraries call', async ({
  readGeneratedFile,
}) => {
  const manifestXml = await readGeneratedFile(PRIVACY_MANIFEST_PATH);

  expect(manifestXml.match(/(?<=NSPrivacyAccessedAPICategory)\w+/g)?.sort()).toEqual([
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
});

test('AsyncStorage keeps its default of staying out of backups', ({ releaseConfig }) => {
  expect(releaseConfig.ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
});
