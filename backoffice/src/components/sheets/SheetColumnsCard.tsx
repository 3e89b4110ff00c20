import { useQuery } from '@tanstack/react-query';
import { t as translate } from 'i18next';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSheetColumns, type SheetColumn, type SheetType } from '../../api/generated/client';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { QueryState } from '../ui/QueryState';
import { type Column, Table } from '../ui/Table';

const COLUMNS: Column<SheetColumn>[] = [
  {
    labelKey: 'sheets.header',
    renderCell: ({ header, isRequired }) => (
      <span className="flex items-center gap-2 font-medium">
        {header}
        {isRequired && <Badge tone="primary">{translate('sheets.required')}</Badge>}
      </span>
    ),
  },
  {
    labelKey: 'sheets.contents',
    renderCell: ({ kind, choices }) =>
      kind === 'choice' ? choices.join(', ') : translate(`sheets.columnKinds.${kind}`),
  },
  {
    labelKey: 'sheets.example',
    renderCell: ({ example }) => <span className="wrap-anywhere">{example}</span>,
  },
];

export function SheetColumnsCard({ type }: { type: SheetType }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['sheetColumns', type],
    queryFn: () => listSheetColumns(type),
  });
  const templateLink = (
    <a href={`/admin/sheets/${type}/template`} download className="link">
      <Download className="size-4" />
      {t('sheets.downloadTemplate')}
    </a>
  );
  return (
    <Card title={t('sheets.columns')} action={templateLink} isFlush>
      <QueryState query={query}>
        {(rows) => <Table label={t('sheets.columns')} columns={COLUMNS} rows={rows} />}
      </QueryState>
    </Card>
  );
}
