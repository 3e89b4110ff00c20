import { useTranslation } from 'react-i18next';

import type { Quake } from '../api/generated/models';
import { ISLAND } from '../config/island';
import { calculateMainTownDistanceKm } from '../domain/quakes';
import { useLanguage } from '../i18n/useLanguage';
import { useFormatter } from './useFormatter';

interface QuakeText {
  /** "4.6" */
  magnitude: string;
  /** "12 km" or "Unknown" */
  depth: string;
  /** "12 km deep" or "depth unknown" */
  depthPhrase: string;
  /** "32 km" */
  distance: string;
  /** "32 km from Argostoli" */
  distanceFromTown: string;
}

export function useQuakeText(quake: Quake): QuakeText {
  const { t } = useTranslation('live');
  const { formatNumber } = useFormatter();
  const town = ISLAND.mainTown.name[useLanguage()];

  function formatKilometers(value: number): string {
    return t('quakes.kilometers', { value: formatNumber(value) });
  }

  const distance = formatKilometers(calculateMainTownDistanceKm(quake));
  // Agencies measure depth from sea level, so a very shallow earthquake can have a negative one.
  const depth =
    typeof quake.depthKm === 'number' ? formatKilometers(Math.max(0, quake.depthKm)) : null;
  return {
    magnitude: formatNumber(quake.magnitude, 1),
    depth: depth ?? t('quakes.unknownDepth'),
    depthPhrase: depth ? t('quakes.depth', { depth }) : t('quakes.unknownDepthPhrase'),
    distance,
    distanceFromTown: t('quakes.distanceFromTown', { distance, town }),
  };
}
