import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType, SourcePreview } from '../../api/generated/client';
import { buildFieldColumns } from '../records/recordColumns';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Table } from '../ui/Table';
import { SkippedItems } from './SkippedItems';

export type TypedSourcePreview = SourcePreview & { type: RecordType };

export function SourcePreviewCard({ preview }: { preview: TypedSourcePreview }): ReactNode {
  const { t } = useTranslation();
  const { type, records, recordCount, skippedItems, skippedCount } = preview;
  const columns = useMemo(() => buildFieldColumns(type), [type]);
  const rows = useMemo(() => records.map((record) => ({ record })), [records]);
  return (
    <>
      <Notice tone={recordCount > 0 ? 'success' : 'warning'}>
        {t('sources.recordCount', { count: recordCount })}
      </Notice>
      {skippedCount > 0 && (
        <Notice tone="warning">
          <SkippedItems items={skippedItems} totalCount={skippedCount} />
        </Notice>
      )}
      {rows.length > 0 && (
        <Card title={t('common.preview')} isFlush>
          <Table label={t('common.preview')} columns={columns} rows={rows} />
        </Card>
      )}
    </>
  );
}
