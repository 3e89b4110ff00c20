interface Window {
  ReactNativeWebView: { postMessage: (message: string) => void };
}

declare module '*/land.geojson' {
  import type { FeatureCollection, MultiPolygon } from 'geojson';

  const land: FeatureCollection<MultiPolygon>;
  export default land;
}

declare module '*/towns.geojson' {
  import type { FeatureCollection, Point } from 'geojson';

  const towns: FeatureCollection<Point, { nameEn: string; nameEl: string; minZoom: number }>;
  export default towns;
}
