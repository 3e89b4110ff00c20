import { useQuery } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useSearchParams } from 'react-router';
import { iso } from 'zod';

import { getTopBeachesDraft } from '../api/generated/client';
import { Page } from '../components/layout/Page';
import { TopBeachesForm } from '../components/topBeaches/TopBeachesForm';
import { IconButton } from '../components/ui/IconButton';
import { QueryState } from '../components/ui/QueryState';
import { getIslandDate, shiftDate } from '../domain/islandTime';
import { listRankableBeaches } from '../domain/topBeaches';
import { useBeachCatalogue } from '../hooks/useBeachCatalogue';
import { formatDate } from '../i18n/format';

export function TopBeachesPage(): ReactNode {
  const { t } = useTranslation();
  const location = useLocation();
  const [parameters, setParameters] = useSearchParams();
  const today = getIslandDate(new Date());
  // The form keeps its date, and so its input, when island midnight passes.
  const [defaultDate] = useState(today);
  const date = iso.date().catch(defaultDate).parse(parameters.get('date'));
  const draftQuery = useQuery({
    queryKey: ['topBeaches', date],
    queryFn: () => getTopBeachesDraft(date),
    gcTime: 0,
  });
  const catalogueQuery = useBeachCatalogue();

  const dateStepper = (
    <div className="flex items-center justify-between rounded-lg border border-gray-300 bg-white">
      <IconButton
        icon={ChevronLeft}
        label={t('topBeaches.previousDay')}
        disabled={date <= today}
        onClick={() => setParameters({ date: shiftDate(date, -1) })}
      />
      <p aria-live="polite" className="min-w-48 text-center font-medium">
        {date === today ? t('topBeaches.today', { date: formatDate(date) }) : formatDate(date)}
      </p>
      <IconButton
        icon={ChevronRight}
        label={t('topBeaches.nextDay')}
        onClick={() => setParameters({ date: shiftDate(date, 1) })}
      />
    </div>
  );

  return (
    <Page
      title={t('topBeaches.title')}
      description={
        <>
          {t('topBeaches.description')}{' '}
          <span className="max-lg:hidden">{t('topBeaches.keyboardHint')}</span>
        </>
      }
      actions={dateStepper}
    >
      <QueryState query={catalogueQuery}>
        {(catalogue) => (
          <QueryState query={draftQuery}>
            {(draft) => (
              <TopBeachesForm
                key={location.key}
                date={date}
                draft={draft}
                beaches={listRankableBeaches(catalogue, draft.entries)}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}
