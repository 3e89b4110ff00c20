import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useParams } from 'react-router';

import type { RecordType } from '../api/generated/client';
import { Page } from '../components/layout/Page';
import { SplitLayout } from '../components/layout/SplitLayout';
import { RecordForm } from '../components/records/RecordForm';
import { RecordStatusCard } from '../components/records/RecordStatusCard';
import { StoredRecordForm } from '../components/records/StoredRecordForm';
import { Notice } from '../components/ui/Notice';
import { QueryState } from '../components/ui/QueryState';
import { RECORD_DEFINITIONS } from '../records/definitions';
import { formatRecordName } from '../records/formatField';
import { buildRecordQuery } from '../records/recordQuery';

export function NewRecordPage({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const canAlert =
    type === 'events' || type === 'quakes' || type === 'cruise-calls' || type === 'beach-ranks';
  return (
    <Page
      title={t(`recordTypes.${type}.create`)}
      parent={{ title: t(`recordTypes.${type}.title`), path: '..' }}
    >
      <SplitLayout
        isAsideFirst
        aside={
          canAlert ? (
            <Notice tone="warning">{t(`records.alertRules.${type}`)}</Notice>
          ) : (
            <Notice tone="primary">{t('records.publishedOnSave')}</Notice>
          )
        }
      >
        <RecordForm type={type} />
      </SplitLayout>
    </Page>
  );
}

export function RecordPage({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const { recordId = '' } = useParams();
  const location = useLocation();
  const query = useQuery(buildRecordQuery(type, recordId));
  const title = query.data
    ? formatRecordName(RECORD_DEFINITIONS[type], query.data.record)
    : t('common.edit');

  return (
    <Page title={title} parent={{ title: t(`recordTypes.${type}.title`), path: '..' }}>
      <QueryState query={query}>
        {(stored) => (
          <SplitLayout
            isAsideFirst={type === 'articles' || stored.sourceId !== null}
            aside={<RecordStatusCard type={type} stored={stored} />}
          >
            <StoredRecordForm key={location.key} type={type} stored={stored} />
          </SplitLayout>
        )}
      </QueryState>
    </Page>
  );
}
