import type { Coordinates } from '../../domain/geography';
import type { Language } from '../../i18n/language';
import type { ColorName, Palette } from '../../theme/colors';

export interface MapPin extends Coordinates {
  id: string;
  color: ColorName;
  /** In pixels, at every zoom. */
  radius: number;
  hasHalo?: boolean;
  /** Drawn inside the pin. */
  text?: string;
  /** Drawn above the pin. */
  caption?: string;
}

export interface MapScene {
  colors: Palette;
  language: Language;
  /** A later pin is drawn over an earlier one. */
  pins: MapPin[];
  /** The points of a dashed line. */
  line: Coordinates[];
  /** One or more points that stay in view until the user moves the map. */
  focus: Coordinates[];
  maxFocusZoom: number;
}

/** From the app to the map page. */
export type MapCommand = { type: 'draw'; scene: MapScene } | { type: 'recenter' };

/** From the map page to the app. */
export type MapEvent = { type: 'pinPress'; id: string } | { type: 'userMove' };
