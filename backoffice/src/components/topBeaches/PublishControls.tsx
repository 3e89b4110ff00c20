import { useQuery } from '@tanstack/react-query';
import { BellOff, BellRing } from 'lucide-react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { previewTopBeachAlert, type TopBeachesPublication } from '../../api/generated/client';
import { SubmitButton } from '../form/Form';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';

/** A list can be published only once the editor has been told whether it will alert. */
export function PublishControls({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const [{ beachId }] = useWatch<TopBeachesPublication, 'entries'>({ name: 'entries' });
  const query = useQuery({
    queryKey: ['topBeachAlert', date, beachId],
    queryFn: () => previewTopBeachAlert(date, { beachId }),
    enabled: beachId !== '',
    gcTime: 0,
  });

  return (
    <div className="flex gap-2 max-sm:flex-col">
      {!query.isPending && (
        <QueryState query={query} isCompact>
          {({ timing, recipientCount }) =>
            timing === 'never' ? (
              <Notice tone="neutral" icon={BellOff}>
                {t('topBeaches.alert.never')}
              </Notice>
            ) : (
              <Notice tone="warning" icon={BellRing}>
                {t(`topBeaches.alert.${timing}`, { count: recipientCount })}
              </Notice>
            )
          }
        </QueryState>
      )}
      <SubmitButton className="shrink-0" disabled={beachId !== '' && !query.data}>
        {t('topBeaches.publish')}
      </SubmitButton>
    </div>
  );
}
