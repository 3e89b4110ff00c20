import { circleMarker, DomUtil, type Layer, type Map, type Point } from 'leaflet';

import type { MapPin } from '../../src/components/map/mapMessages';
import type { Palette } from '../../src/theme/colors';
import { convertToLatLng, createElementMarker } from './markers';

const HALO_SCALE = 1.85;
const TOUCH_RADIUS = 22;
// Leaflet adds a marker's y coordinate to its z-index, so the step exceeds any overlap.
const Z_INDEX_STEP = 100;

function createHalo(pin: MapPin, colors: Palette): Layer {
  return circleMarker(convertToLatLng(pin), {
    radius: pin.radius * HALO_SCALE,
    fillColor: colors[pin.color],
    fillOpacity: 0.2,
    stroke: false,
    interactive: false,
  });
}

function createCanvasPin(pin: MapPin, colors: Palette): Layer {
  return circleMarker(convertToLatLng(pin), {
    radius: pin.radius,
    fillColor: colors[pin.color],
    fillOpacity: 1,
    color: colors.white,
    weight: Math.min(2, pin.radius / 4),
    interactive: false,
  });
}

function createElementPin(pin: MapPin, colors: Palette, index: number): Layer {
  const element = DomUtil.create('div', 'pin');
  element.style.width = element.style.height = `${pin.radius * 2}px`;
  element.style.background = colors[pin.color];
  element.textContent = pin.text ?? '';
  if (pin.caption) {
    DomUtil.create('span', 'caption', element).textContent = pin.caption;
  }
  return createElementMarker(convertToLatLng(pin), element).setZIndexOffset(index * Z_INDEX_STEP);
}

/** Pins without text share one canvas, so thousands of them add nothing to the document. */
export function createPinLayers(pins: MapPin[], colors: Palette): Layer[] {
  return [
    ...pins.filter((pin) => pin.hasHalo).map((pin) => createHalo(pin, colors)),
    ...pins.map((pin, index) =>
      pin.text || pin.caption ? createElementPin(pin, colors, index) : createCanvasPin(pin, colors),
    ),
  ];
}

export function calculatePinRect(map: Map, pin: MapPin): DOMRect {
  const { x, y } = map.latLngToContainerPoint(convertToLatLng(pin));
  return new DOMRect(x - pin.radius, y - pin.radius, pin.radius * 2, pin.radius * 2);
}

/** Returns the topmost pin under `touchPoint`, or else the nearest within `TOUCH_RADIUS`. */
export function findTouchedPin(map: Map, pins: MapPin[], touchPoint: Point): MapPin | undefined {
  const candidates = pins
    .map((pin) => ({
      pin,
      distance: map.latLngToContainerPoint(convertToLatLng(pin)).distanceTo(touchPoint),
    }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS);
  const topmost = candidates.filter(({ pin, distance }) => distance <= pin.radius).pop();
  const [nearest] = candidates.sort((first, second) => first.distance - second.distance);
  return (topmost ?? nearest)?.pin;
}
