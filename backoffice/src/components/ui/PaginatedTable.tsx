import type { RowData } from '@tanstack/react-table';
import { type ReactNode, useMemo, useState } from 'react';

import { PAGE_SIZE } from '../../config';
import { Pagination } from './Pagination';
import { type Column, Table } from './Table';

interface PaginatedTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** Pages through rows that are all in memory. */
export function PaginatedTable<Row extends RowData>({
  label,
  columns,
  rows,
}: PaginatedTableProps<Row>): ReactNode {
  const [page, setPage] = useState(1);
  const pageRows = useMemo(
    () => rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    [rows, page],
  );
  return (
    <>
      <Table label={label} columns={columns} rows={pageRows} />
      <Pagination page={page} totalCount={rows.length} onChange={setPage} />
    </>
  );
}
