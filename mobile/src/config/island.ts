/** The server has the same values in its settings, and one of its tests compares the two. */
export const ISLAND = {
  name: { en: 'Kefalonia', el: 'Κεφαλονιά' },
  timeZone: 'Europe/Athens',
  mainTown: { name: { en: 'Argostoli', el: 'Αργοστόλι' }, lat: 38.1811, lon: 20.489 },
  quakeRegion: { minLat: 37.2, maxLat: 39.2, minLon: 19.3, maxLon: 21.7 },
} as const;
