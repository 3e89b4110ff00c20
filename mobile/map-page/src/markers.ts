import { divIcon, latLng, marker, type LatLng, type Marker } from 'leaflet';

import type { Coordinates } from '../../src/domain/geography';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return latLng(lat, lon);
}

export function createElementMarker(position: LatLng, element: HTMLElement): Marker {
  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  return marker(position, { icon, interactive: false, keyboard: false });
}
