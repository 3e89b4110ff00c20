import type { Quake } from '../../api/generated/models';
import { getQuakeSeverity, type QuakeSeverity } from '../../domain/quakes';
import type { Formatter } from '../../i18n/formatter';
import type { ColorName } from '../../theme/colors';
import type { MapPin } from '../map/mapMessages';

const PIN_COLORS: Record<QuakeSeverity, ColorName> = {
  minor: 'primaryText',
  moderate: 'warningSolid',
  strong: 'dangerSolid',
};

const RADIUS_PER_MAGNITUDE = 3.2;
const MIN_RADIUS = 4.5;
const MAX_SPARSE_QUAKE_COUNT = 60;
const DENSE_FULL_SIZE_PIN_COUNT = 3;
const DENSE_RADIUS_SCALE = 0.35;

/** Returns the pins in drawing order, with the strongest earthquake last. */
export function buildQuakePins(quakes: Quake[], { formatNumber }: Formatter): MapPin[] {
  // At full size and with halos, an aftershock sequence would hide the island.
  const isDense = quakes.length > MAX_SPARSE_QUAKE_COUNT;

  return [...quakes]
    .sort((first, second) => first.magnitude - second.magnitude)
    .map(({ id, lat, lon, magnitude }, index) => {
      const severity = getQuakeSeverity(magnitude);
      const isReduced = isDense && index < quakes.length - DENSE_FULL_SIZE_PIN_COUNT;
      const radius = Math.max(MIN_RADIUS, magnitude * RADIUS_PER_MAGNITUDE);
      return {
        id,
        lat,
        lon,
        color: PIN_COLORS[severity],
        radius: Math.ceil(isReduced ? radius * DENSE_RADIUS_SCALE : radius),
        hasHalo: !isReduced,
        text: severity === 'strong' && !isReduced ? formatNumber(magnitude, 1) : undefined,
      };
    });
}
