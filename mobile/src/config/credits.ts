import appManifest from '../../app.json';

export const APP_NAME = appManifest.expo.name;
export const APP_VERSION = appManifest.expo.version;

/** The bundled works that users see, and the main libraries. */
export const CREDIT_SECTIONS = [
  {
    id: 'map',
    credits: [
      {
        name: '© OpenStreetMap contributors',
        licence: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
      { name: 'Leaflet', licence: 'BSD 2-Clause', url: 'https://leafletjs.com' },
      { name: 'geojson-vt', licence: 'ISC', url: 'https://github.com/mapbox/geojson-vt' },
    ],
  },
  {
    id: 'design',
    credits: [
      {
        name: 'Geologica',
        licence: 'SIL OFL 1.1',
        url: 'https://fonts.google.com/specimen/Geologica',
      },
      { name: 'Ionicons', licence: 'MIT', url: 'https://ionic.io/ionicons' },
    ],
  },
  {
    id: 'software',
    credits: [
      { name: 'React Native', licence: 'MIT', url: 'https://reactnative.dev' },
      { name: 'Expo', licence: 'MIT', url: 'https://expo.dev' },
      { name: 'React Navigation', licence: 'MIT', url: 'https://reactnavigation.org' },
      { name: 'TanStack Query', licence: 'MIT', url: 'https://tanstack.com/query' },
      { name: 'NativeWind', licence: 'MIT', url: 'https://nativewind.dev' },
      { name: 'i18next', licence: 'MIT', url: 'https://www.i18next.com' },
    ],
  },
] as const;
