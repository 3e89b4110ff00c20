import { latLngBounds, type Map } from 'leaflet';

import type { MapScene } from '../../src/components/map/mapMessages';
import { convertToLatLng } from './markers';

const FOCUS_PADDING = 36;

type Focus = Pick<MapScene, 'focus' | 'maxFocusZoom'>;

interface Viewport {
  setFocus: (focus: Focus) => void;
  recenter: () => void;
}

/** Keeps the focus in view until the user moves the map, and again after `recenter`. */
export function createViewport(map: Map, onUserMove: () => void): Viewport {
  let currentFocus: Focus | undefined;
  let hasUserMoved = false;
  let isFitting = false;

  function fitFocus(): void {
    if (!currentFocus || hasUserMoved) {
      return;
    }
    isFitting = true;
    map.fitBounds(latLngBounds(currentFocus.focus.map(convertToLatLng)), {
      padding: [FOCUS_PADDING, FOCUS_PADDING],
      maxZoom: currentFocus.maxFocusZoom,
      animate: false,
    });
    isFitting = false;
  }

  map.on('resize', fitFocus);
  map.on('dragstart zoomstart', () => {
    if (!isFitting) {
      hasUserMoved = true;
      onUserMove();
    }
  });

  return {
    setFocus(focus) {
      currentFocus = focus;
      fitFocus();
    },
    recenter() {
      hasUserMoved = false;
      fitFocus();
    },
  };
}
