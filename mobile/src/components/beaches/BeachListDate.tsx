import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeachRank } from '../../api/generated/models';
import { findLatestUpdate } from '../../domain/beaches';
import { getIslandDate } from '../../domain/islandTime';
import { useDateUnlessToday } from '../../hooks/useDateUnlessToday';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

function UpdateTime({ updatedAt }: { updatedAt: number }): ReactElement {
  const { t } = useTranslation('beaches');
  const time = useFormatter().formatTime(updatedAt);
  const date = useDateUnlessToday(getIslandDate(updatedAt));

  return (
    <AppText variant="caption" color="secondary" className="text-center">
      {date ? t('updatedOnDate', { time, date }) : t('updatedAt', { time })}
    </AppText>
  );
}

/** When the list was last changed, and a notice if it is not today's. */
export function BeachListDate({ beaches }: { beaches: BeachRank[] }): ReactElement {
  const { t } = useTranslation('beaches');
  const date = useDateUnlessToday(beaches[0]?.date);
  const updatedAt = findLatestUpdate(beaches);

  return (
    <>
      {updatedAt !== undefined && <UpdateTime updatedAt={updatedAt} />}
      {date && <Banner icon="calendar" tone="primary" title={t('earlierList', { date })} />}
    </>
  );
}
