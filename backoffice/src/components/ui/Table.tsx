import { type ColumnDef, type RowData, tableFeatures, useTable } from '@tanstack/react-table';
import { clsx } from 'clsx';
import type { ParseKeys } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const features = tableFeatures({});

export interface Column<Row> {
  labelKey: ParseKeys;
  /** Hides the label, and puts the cell in the row's corner on a phone. */
  hasMenu?: boolean;
  renderCell: (row: Row) => ReactNode;
}

interface TableProps<Row> {
  label: string;
  /** Must keep its identity between renders, or the cells lose their state. */
  columns: Column<Row>[];
  rows: Row[];
  getRowId?: (row: Row) => string;
}

function getCellClasses(columnIndex: number, hasMenu?: boolean): string {
  if (hasMenu) {
    return 'max-md:absolute max-md:right-2 max-md:top-3 md:w-px';
  }
  return columnIndex === 0
    ? 'max-md:block max-md:pb-2 max-md:pr-8'
    : 'font-light tabular-nums max-md:grid max-md:grid-cols-[7.5rem_1fr] max-md:items-baseline max-md:justify-items-start max-md:gap-2 max-md:py-1 max-md:before:text-secondary max-md:before:content-[attr(data-label)]';
}

/** On a phone, each row is a block of labelled values. */
export function Table<Row extends RowData>({
  label,
  columns,
  rows,
  getRowId,
}: TableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const columnDefinitions = useMemo(
    () =>
      columns.map(({ labelKey, renderCell }): ColumnDef<typeof features, Row> => ({
        id: labelKey,
        cell: ({ row }) => renderCell(row.original),
      })),
    [columns],
  );
  const table = useTable({ features, columns: columnDefinitions, data: rows, getRowId });

  return (
    <div
      role="region"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto focus-visible:-outline-offset-2"
    >
      <table className="w-full text-left max-md:block">
        <thead className="border-b bg-background max-md:hidden">
          <tr>
            {columns.map(({ labelKey, hasMenu }) => (
              <th
                key={labelKey}
                scope="col"
                className="eyebrow p-3 text-secondary first:pl-5 last:pr-5"
              >
                <span className={clsx(hasMenu && 'sr-only')}>{t(labelKey)}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y max-md:block">
          {table.getRowModel().rows.map((row) => (
            <tr
              key={row.id}
              className="relative has-[a:hover]:bg-background max-md:block max-md:px-5 max-md:py-4"
            >
              {row.getAllCells().map((cell, index) => (
                <td
                  key={cell.id}
                  data-label={t(columns[index].labelKey)}
                  className={clsx(
                    'md:p-3 md:first:pl-5 md:last:pr-5',
                    getCellClasses(index, columns[index].hasMenu),
                  )}
                >
                  <table.FlexRender cell={cell} />
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
