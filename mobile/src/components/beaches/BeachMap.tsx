import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/geography';
import { IslandMap } from '../map/IslandMap';

interface BeachMapProps {
  name: string;
  location: Coordinates;
  isInteractive: boolean;
  className: string;
}

export function BeachMap({
  name,
  location,
  isInteractive,
  className,
}: BeachMapProps): ReactElement {
  const { t } = useTranslation('beaches');

  return (
    <IslandMap
      aria-label={t('mapLabel', { name })}
      pins={[{ id: name, ...location, color: 'primary', radius: 10, hasHalo: true, caption: name }]}
      focus={[location]}
      maxFocusZoom={isInteractive ? 11 : 10}
      isInteractive={isInteractive}
      className={className}
    />
  );
}
