import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes NativeWind turn class names into styles, as on a phone, in each test of the file. */
export function setUpNativeStyles(): void {
  const css = execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--no-autoprefixer',
      '--input',
      'src/theme/global.css',
    ],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );

  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  });
}
