import { FileSpreadsheet, Plus } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type RecordType, SheetType } from '../api/generated/client';
import { Page } from '../components/layout/Page';
import { RecordBrowser } from '../components/records/RecordBrowser';
import { buildStoredRecordColumns } from '../components/records/recordColumns';
import { LinkButton } from '../components/ui/Button';
import { Table } from '../components/ui/Table';
import { useRecordSearch } from '../hooks/useRecordSearch';
import { RECORD_DEFINITIONS } from '../records/definitions';

export function RecordListPage({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const recordSearch = useRecordSearch(type);
  const columns = useMemo(() => buildStoredRecordColumns(type), [type]);
  const title = t(`recordTypes.${type}.title`);
  const canCreate =
    !RECORD_DEFINITIONS[type].isSingleton || recordSearch.query.data?.totalCount === 0;
  const actions = canCreate && (
    <>
      {type in SheetType && (
        <LinkButton to={`/import?type=${type}`} icon={FileSpreadsheet}>
          {t('sheets.title')}
        </LinkButton>
      )}
      <LinkButton to="new" variant="primary" icon={Plus}>
        {t(`recordTypes.${type}.create`)}
      </LinkButton>
    </>
  );

  return (
    <Page title={title} description={t(`recordTypes.${type}.description`)} actions={actions}>
      <RecordBrowser type={type} recordSearch={recordSearch}>
        {(records) => (
          <Table label={title} columns={columns} rows={records} getRowId={({ id }) => id} />
        )}
      </RecordBrowser>
    </Page>
  );
}
