import { canvas, control, geoJSON, layerGroup, map as createMap, polyline } from 'leaflet';

import { setStyleProperties } from '../../page-shared/styleProperties';
import type { MapCommand, MapEvent, MapScene } from '../../src/components/map/mapMessages';
import type { Palette } from '../../src/theme/colors';
import land from '../data/land.geojson';
import { LandLayer } from './LandLayer';
import { convertToLatLng } from './markers';
import { calculatePinRect, createPinLayers, findTouchedPin } from './pins';
import { arrangeTownLabels, createTownLayers } from './townLabels';
import { createViewport } from './viewport';

const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames';
const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;

const map = createMap('map', {
  minZoom: 6.5,
  // The coastline is accurate to about 50 m, which is three pixels at this zoom.
  maxZoom: 13,
  zoomSnap: 0,
  maxBounds: geoJSON(land).getBounds(),
  maxBoundsViscosity: 1,
  bounceAtZoomLimits: false,
  // The canvas is redrawn only after a gesture, so it extends past the view.
  renderer: canvas({ padding: 0.5 }),
  zoomAnimation: isAnimated,
  inertia: isAnimated,
  fadeAnimation: false,
  scrollWheelZoom: false,
  zoomControl: false,
  attributionControl: false,
});
control.attribution({ prefix: false }).addAttribution(ATTRIBUTION).addTo(map);

const baseLayers = layerGroup().addTo(map);
const sceneLayers = layerGroup().addTo(map);
const viewport = createViewport(map, () => postEvent({ type: 'userMove' }));
let currentScene: MapScene | undefined;

function postEvent(event: MapEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function applyColors(colors: Palette): void {
  setStyleProperties(colors);
  baseLayers.clearLayers().addLayer(new LandLayer(colors));
}

function updateLabels(): void {
  const pinRects = currentScene?.pins.map((pin) => calculatePinRect(map, pin)) ?? [];
  arrangeTownLabels(map.getZoom(), pinRects);
}

function drawScene(scene: MapScene): void {
  const { colors, language, pins, line } = scene;
  if (JSON.stringify(colors) !== JSON.stringify(currentScene?.colors)) {
    applyColors(colors);
  }
  currentScene = scene;
  document.documentElement.lang = language;

  sceneLayers.clearLayers();
  viewport.setFocus(scene);
  const lineLayer = polyline(line.map(convertToLatLng), {
    color: colors.foreground,
    weight: 1.5,
    dashArray: '2 5',
    interactive: false,
  });
  for (const layer of [
    lineLayer,
    ...createPinLayers(pins, colors),
    ...createTownLayers(language),
  ]) {
    sceneLayers.addLayer(layer);
  }
  updateLabels();
}

map.on('moveend', updateLabels);
// A label's width changes when the font has loaded.
document.fonts.addEventListener('loadingdone', updateLabels);

map.on('click', ({ containerPoint }) => {
  const pin = findTouchedPin(map, currentScene?.pins ?? [], containerPoint);
  if (pin) {
    postEvent({ type: 'pinPress', id: pin.id });
  }
});

window.addEventListener('message', ({ data }: MessageEvent<string>) => {
  const command = JSON.parse(data) as MapCommand;
  if (command.type === 'draw') {
    drawScene(command.scene);
  } else {
    viewport.recenter();
  }
});
