import appManifest from '../../app.json';

export const LINK_PREFIX = `${appManifest.expo.scheme}://`;
