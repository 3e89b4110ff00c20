import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quake } from '../../api/generated/models';
import { ISLAND } from '../../config/island';
import { calculateBounds } from '../../domain/geography';
import { useFormatter } from '../../hooks/useFormatter';
import { IslandMap } from '../map/IslandMap';
import { Card } from '../ui/Card';
import { useIsNarrow } from '../ui/useIsNarrow';
import { buildQuakePins } from './quakePins';

const OVERVIEW_ZOOM = 8.5;

interface QuakeMapProps {
  quakes: Quake[];
  onTouchChange: (isTouched: boolean) => void;
}

export function QuakeMap({ quakes, onTouchChange }: QuakeMapProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const pins = useMemo(() => buildQuakePins(quakes, formatter), [quakes, formatter]);
  const focus = useMemo(() => calculateBounds([ISLAND.mainTown, ...quakes]), [quakes]);

  return (
    <Card>
      <IslandMap
        aria-label={t('quakes.mapLabel')}
        className={isNarrow ? 'h-44' : 'h-60'}
        pins={pins}
        focus={focus}
        maxFocusZoom={OVERVIEW_ZOOM}
        onPinPress={(id) => navigation.navigate('Quake', { id })}
        onTouchChange={onTouchChange}
      />
    </Card>
  );
}
