import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '../../api/generated/client';
import type { RecordSearch } from '../../hooks/useRecordSearch';
import { RECORD_DEFINITIONS } from '../../records/definitions';
import type { StoredRecord } from '../../records/recordDefinition';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Pagination } from '../ui/Pagination';
import { QueryState } from '../ui/QueryState';
import { SearchInput } from '../ui/SearchInput';

interface RecordBrowserProps {
  type: RecordType;
  recordSearch: RecordSearch;
  children: (records: StoredRecord[]) => ReactNode;
}

export function RecordBrowser({ type, recordSearch, children }: RecordBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { query, search, page, setSearch, setPage } = recordSearch;
  const { icon, isSingleton } = RECORD_DEFINITIONS[type];
  const emptyState = search ? (
    <EmptyState
      icon={SearchX}
      title={t('records.noMatches')}
      message={t('records.noMatchesMessage', { search })}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={t('records.empty')}
      message={t('records.emptyMessage', { action: t(`recordTypes.${type}.create`) })}
    />
  );
  return (
    <Card isFlush>
      {!isSingleton && <SearchInput value={search} onChange={setSearch} />}
      <QueryState query={query}>
        {({ items, totalCount }) =>
          totalCount === 0 ? (
            emptyState
          ) : (
            <>
              {children(items)}
              <Pagination page={page} totalCount={totalCount} onChange={setPage} />
            </>
          )
        }
      </QueryState>
    </Card>
  );
}
