import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../api/resource';
import { getIslandDate } from '../../domain/islandTime';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../ui/Banner';

interface OfflineBannerProps {
  resources: Resource<unknown>[];
  /** Replaces the default margins, for a banner inside content that already has a gutter. */
  className?: string;
}

/** Appears while any of `resources` is served from the cache, with the time of the oldest. */
export function OfflineBanner({
  resources,
  className = 'mx-5 mb-3',
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation(['network', 'common']);
  const { formatDate, formatTime } = useFormatter();
  const today = useIslandDate();
  const [isRetrying, setIsRetrying] = useState(false);

  const fetchTimes = resources.flatMap(({ isOffline, fetchedAt }) =>
    isOffline && fetchedAt !== undefined ? [fetchedAt] : [],
  );
  if (fetchTimes.length === 0) {
    return null;
  }

  async function retryRequests(): Promise<void> {
    setIsRetrying(true);
    await Promise.all(resources.map((resource) => resource.refresh()));
    setIsRetrying(false);
  }

  const fetchedAt = Math.min(...fetchTimes);
  const time =
    getIslandDate(fetchedAt) === today
      ? formatTime(fetchedAt)
      : `${formatTime(fetchedAt)}, ${formatDate(fetchedAt, 'dayMonth')}`;

  return (
    <Banner
      icon="cloud-offline"
      title={t('offline', { time })}
      className={className}
      action={{
        label: isRetrying ? t('retrying') : t('common:retry'),
        onPress: () => void retryRequests(),
      }}
    />
  );
}
