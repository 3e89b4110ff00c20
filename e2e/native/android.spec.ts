import { expect } from '@playwright/test';

import { listMergedPermissions } from '../support/androidPermissions';
import { test } from '../support/nativeProjects';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

test('the application id is the published one', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile('android/app/build.gradle')).toContain(
    "applicationId 'gr.fanari.app'",
  );
});

test('the app and its libraries request only the permissions in use', async ({ releaseConfig }) => {
  expect(await listMergedPermissions(releaseConfig.android.manifest.manifest)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('the activity opens only the fanari scheme', async ({ readGeneratedFile }) => {
  const [, activityXml] = (await readGeneratedFile(MANIFEST_PATH)).split('<activity');

  expect(activityXml.match(/android:scheme="[^"]+"/g)).toEqual(['android:scheme="fanari"']);
});

test('cloud backup is off', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

test('no push token is requested at launch', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile(MANIFEST_PATH)).toContain(
    'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
  );
});

test('the launcher icon is adaptive and has a monochrome layer', async ({ readGeneratedFile }) => {
  expect(
    await readGeneratedFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`),
  ).toMatch(/<background .*<foreground .*<monochrome /s);
});

test('a remote alert has the notification icon', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile(MANIFEST_PATH)).toContain(
    'messaging.default_notification_icon" android:resource="@drawable/notification_icon"',
  );
});

test('the splash screen shows the logo', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile(`${RESOURCE_DIRECTORY}/values/styles.xml`)).toContain(
    '<item name="windowSplashScreenAnimatedIcon">@drawable/splashscreen_logo</item>',
  );
});

test('the system offers English and Greek for the app', async ({ readGeneratedFile }) => {
  const localesXml = await readGeneratedFile(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`);

  expect(localesXml.match(/(?<=android:name=")\w+/g)).toEqual(['en', 'el']);
});

test('device storage can hold 64 MB', async ({ readGeneratedFile }) => {
  expect(await readGeneratedFile('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=64',
  );
});
