export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance, rounded to 1 km. */
export function calculateDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(convertToRadians(start.lat)) *
      Math.cos(convertToRadians(end.lat)) *
      Math.sin(convertToRadians(end.lon - start.lon) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine)));
}

/** Returns the south-west and north-east corners of the box around one or more `points`. */
export function calculateBounds(points: Coordinates[]): [Coordinates, Coordinates] {
  const southWest = { lat: Infinity, lon: Infinity };
  const northEast = { lat: -Infinity, lon: -Infinity };
  for (const { lat, lon } of points) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lon = Math.min(southWest.lon, lon);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lon = Math.max(northEast.lon, lon);
  }
  return [southWest, northEast];
}
