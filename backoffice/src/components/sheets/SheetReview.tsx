import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PaginatedTable } from '../ui/PaginatedTable';
import { ImportButton, type PreviewedSheet } from './ImportButton';
import { buildRowColumns, PROBLEM_COLUMNS } from './previewColumns';

export function SheetReview(sheet: PreviewedSheet): ReactNode {
  const { t } = useTranslation();
  const { type, preview } = sheet;
  const { rows, problems, ignoredColumns } = preview;
  const rowColumns = useMemo(() => buildRowColumns(type), [type]);
  const hasProblems = problems.length > 0;
  const hasChanges = preview.createdCount + preview.updatedCount > 0;

  return (
    <>
      {hasProblems && (
        <Notice tone="danger">{t('sheets.problemCount', { count: problems.length })}</Notice>
      )}
      {!hasProblems && !hasChanges && <Notice tone="success">{t('sheets.nothingToImport')}</Notice>}
      {ignoredColumns.length > 0 && (
        <Notice tone="warning">
          {t('sheets.ignoredColumns', {
            count: ignoredColumns.length,
            columns: ignoredColumns.join(', '),
          })}
        </Notice>
      )}
      {hasProblems && (
        <Card title={t('sheets.problems')} isFlush>
          <PaginatedTable label={t('sheets.problems')} columns={PROBLEM_COLUMNS} rows={problems} />
        </Card>
      )}
      {rows.length > 0 && (
        <Card
          title={t('common.preview')}
          action={!hasProblems && hasChanges && <ImportButton {...sheet} />}
          isFlush
        >
          <div className="flex flex-wrap gap-2 border-b px-5 py-3">
            <Badge tone="success">
              {t('sheets.createdCount', { count: preview.createdCount })}
            </Badge>
            <Badge tone="primary">
              {t('sheets.updatedCount', { count: preview.updatedCount })}
            </Badge>
            <Badge tone="neutral">
              {t('sheets.unchangedCount', { count: preview.unchangedCount })}
            </Badge>
          </div>
          <PaginatedTable label={t('common.preview')} columns={rowColumns} rows={rows} />
        </Card>
      )}
    </>
  );
}
