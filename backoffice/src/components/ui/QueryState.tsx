import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** For a small part of a page. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A failed refetch leaves the children mounted, so a form among them keeps its input. */
export function QueryState<Data>({ query, isCompact, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  const retryButton = (
    <Button icon={RotateCw} isPending={query.isFetching} onClick={() => query.refetch()}>
      {t('common.retry')}
    </Button>
  );

  if (query.isPending) {
    return <Skeleton rowCount={isCompact ? 1 : undefined} />;
  }
  if (data === undefined && !isCompact) {
    return (
      <div role="alert">
        <EmptyState
          icon={CloudOff}
          tone="danger"
          title={t('common.loadFailed')}
          message={describeError(error)}
        >
          {retryButton}
        </EmptyState>
      </div>
    );
  }
  return (
    <>
      {error && (
        <div className="p-3">
          <Notice tone="warning" actions={retryButton}>
            {describeError(error)}
          </Notice>
        </div>
      )}
      {data !== undefined && children(data)}
    </>
  );
}
