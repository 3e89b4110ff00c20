import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { listSourceFormats, listSources } from '../api/generated/client';
import { Page } from '../components/layout/Page';
import { EditSourceForm } from '../components/sources/EditSourceForm';
import { NewSourceForm } from '../components/sources/NewSourceForm';
import { Notice } from '../components/ui/Notice';
import { QueryState } from '../components/ui/QueryState';

export function SourcePage(): ReactNode {
  const { t } = useTranslation();
  const { sourceId } = useParams();
  const query = useQuery({
    queryKey: ['sourceForm'],
    queryFn: () => Promise.all([listSourceFormats(), listSources()]),
    gcTime: 0,
  });
  return (
    <Page
      title={t(sourceId ? 'common.edit' : 'sources.create')}
      parent={{ title: t('sources.title'), path: '/sources' }}
    >
      <QueryState query={query}>
        {([formats, sources]) => {
          if (!sourceId) {
            return <NewSourceForm formats={formats} />;
          }
          const source = sources.find(({ id }) => String(id) === sourceId);
          return source ? (
            <EditSourceForm formats={formats} source={source} />
          ) : (
            <Notice tone="danger">{t('errors.not_found')}</Notice>
          );
        }}
      </QueryState>
    </Page>
  );
}
