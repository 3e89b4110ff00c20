import { useQuery } from '@tanstack/react-query';
import { Plus, Rss } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSources } from '../api/generated/client';
import { Page } from '../components/layout/Page';
import { SOURCE_COLUMNS } from '../components/sources/sourceColumns';
import { LinkButton } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryState } from '../components/ui/QueryState';
import { Table } from '../components/ui/Table';
import { STATUS_REFETCH_INTERVAL_MS } from '../config';

export function SourcesPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['sources'],
    queryFn: listSources,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
  });
  return (
    <Page
      title={t('sources.title')}
      description={t('sources.description')}
      actions={
        <LinkButton to="/sources/new" variant="primary" icon={Plus}>
          {t('sources.create')}
        </LinkButton>
      }
    >
      <Card isFlush>
        <QueryState query={query}>
          {(sources) =>
            sources.length === 0 ? (
              <EmptyState
                icon={Rss}
                title={t('sources.empty')}
                message={t('sources.emptyMessage')}
              />
            ) : (
              <Table
                label={t('sources.title')}
                columns={SOURCE_COLUMNS}
                rows={sources}
                getRowId={({ id }) => String(id)}
              />
            )
          }
        </QueryState>
      </Card>
    </Page>
  );
}
