import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../api/resource';
import { useIsStale } from '../../hooks/useIsStale';
import { Badge } from '../ui/Badge';

interface StaleBadgeProps {
  resource: Resource<unknown>;
  className?: string;
}

export function StaleBadge({ resource, className }: StaleBadgeProps): ReactElement | null {
  const { t } = useTranslation('network');
  const isStale = useIsStale(resource);
  return isStale ? <Badge label={t('stale')} tone="warning" className={className} /> : null;
}
