import { t } from 'i18next';

import type { SheetProblem, SheetRowPreview, SheetType } from '../../api/generated/client';
import { RECORD_DEFINITIONS } from '../../records/definitions';
import { listFields } from '../../records/recordDefinition';
import { buildFieldColumns } from '../records/recordColumns';
import { Badge } from '../ui/Badge';
import type { Column } from '../ui/Table';

const TONES_BY_ACTION = { create: 'success', update: 'primary', unchanged: 'neutral' } as const;

const LOCATION_COLUMN: Column<Pick<SheetProblem, 'worksheet' | 'rowNumber'>> = {
  labelKey: 'sheets.row',
  renderCell: ({ worksheet, rowNumber }) => (
    <>
      <p className="whitespace-nowrap font-medium">
        {rowNumber === null ? t('sheets.wholeFile') : t('sheets.rowNumber', { rowNumber })}
      </p>
      <p className="text-xs font-light text-secondary">{worksheet}</p>
    </>
  ),
};

export const PROBLEM_COLUMNS: Column<SheetProblem>[] = [
  LOCATION_COLUMN,
  { labelKey: 'sheets.column', renderCell: ({ column }) => column ?? '—' },
  {
    labelKey: 'sheets.problem',
    renderCell: ({ code, values }) => (
      <span className="wrap-anywhere text-danger">
        {t(`sheetProblems.${code}`, { replace: values })}
      </span>
    ),
  },
];

export function buildRowColumns(type: SheetType): Column<SheetRowPreview>[] {
  const fieldNames = listFields(RECORD_DEFINITIONS[type]).map(([name]) => name);
  return [
    LOCATION_COLUMN,
    ...buildFieldColumns(type),
    {
      labelKey: 'sheets.result',
      renderCell: ({ action, changedFields }) => (
        <div>
          <Badge tone={TONES_BY_ACTION[action]}>{t(`sheets.actions.${action}`)}</Badge>
          <p className="text-xs text-secondary">
            {fieldNames
              .filter((name) => changedFields.includes(name))
              .map((name) => t(`fields.${name}`))
              .join(', ')}
          </p>
        </div>
      ),
    },
  ];
}
