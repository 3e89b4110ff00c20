import { DomUtil, GeoJSON, type Layer } from 'leaflet';

import type { MapScene } from '../../src/components/map/mapMessages';
import towns from '../data/towns.geojson';
import { createElementMarker } from './markers';

const NAME_PROPERTIES = { en: 'nameEn', el: 'nameEl' } as const;
const OBSTACLE_SELECTOR = '.pin, .pin .caption, .leaflet-control-attribution';

const labels = towns.features
  .map(({ properties, geometry }) => {
    const element = DomUtil.create('div', 'town');
    const caption = DomUtil.create('span', 'caption', element);
    const position = GeoJSON.coordsToLatLng(geometry.coordinates as [number, number]);
    return { ...properties, element, caption, position };
  })
  .sort((first, second) => first.minZoom - second.minZoom);

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Moves `caption` to a side of its town where it fits. Returns false if there is none. */
function positionCaption(caption: HTMLElement, obstacles: DOMRect[]): boolean {
  for (const side of ['right', 'left']) {
    caption.dataset.side = side;
    const bounds = caption.getBoundingClientRect();
    const isClipped =
      bounds.left < 0 || bounds.top < 0 || bounds.right > innerWidth || bounds.bottom > innerHeight;
    if (!isClipped && !obstacles.some((obstacle) => hasOverlap(bounds, obstacle))) {
      return true;
    }
  }
  return false;
}

export function createTownLayers(language: MapScene['language']): Layer[] {
  return labels.map((label) => {
    label.caption.textContent = label[NAME_PROPERTIES[language]];
    return createElementMarker(label.position, label.element);
  });
}

/**
 * Shows the towns of `zoom`. A name never covers other text, and covers one of `pinRects` only if
 * neither side of its town is free.
 */
export function arrangeTownLabels(zoom: number, pinRects: DOMRect[]): void {
  const obstacles = [...document.querySelectorAll(OBSTACLE_SELECTOR)].map((element) =>
    element.getBoundingClientRect(),
  );
  for (const { minZoom, element, caption } of labels) {
    const isVisible =
      Math.round(zoom) >= minZoom &&
      (positionCaption(caption, [...obstacles, ...pinRects]) ||
        positionCaption(caption, obstacles));
    element.style.visibility = isVisible ? 'visible' : 'hidden';
    if (isVisible) {
      obstacles.push(element.getBoundingClientRect(), caption.getBoundingClientRect());
    }
  }
}
