const { readFileSync } = require('node:fs');

function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../../mobile/') : value;
}

const { expo } = JSON.parse(
  readFileSync(require.resolve('@fanari/mobile/app.json'), 'utf8'),
  rebasePath,
);

// Its own identifiers let a development build be installed beside the released app.
module.exports = {
  ...expo,
  name: 'Fanari Dev',
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  web: { name: expo.name, favicon: expo.icon },
};
