import type { ReactNode } from 'react';
import { Link } from 'react-router';

import type { RecordType } from '../../api/generated/client';
import { getRecordPath, RECORD_DEFINITIONS } from '../../records/definitions';
import { formatField, formatRecordName } from '../../records/formatField';
import type { RecordValues, StoredRecord } from '../../records/recordDefinition';
import type { Column } from '../ui/Table';
import { LastChange } from './LastChange';
import { RecordBadges } from './RecordBadges';
import { RecordThumbnail } from './RecordThumbnail';

/** The type's own columns, which the previews of sheets and sources show too. */
export function buildFieldColumns(type: RecordType): Column<{ record: RecordValues }>[] {
  const definition = RECORD_DEFINITIONS[type];
  return definition.columns.map((name) => ({
    labelKey: `fields.${name}`,
    renderCell: ({ record }) => (
      <span
        className={
          definition.fields[name]?.startsWith('date')
            ? 'whitespace-nowrap'
            : '-ml-1 pl-1 line-clamp-2 max-w-full break-words md:max-w-72'
        }
      >
        {formatField(definition, record, name)}
      </span>
    ),
  }));
}

function RecordLink({ type, stored }: { type: RecordType; stored: StoredRecord }): ReactNode {
  const definition = RECORD_DEFINITIONS[type];
  return (
    <Link
      to={getRecordPath(type, stored.id)}
      className="flex items-center gap-3 font-medium after:absolute after:inset-0 md:min-w-40"
    >
      <RecordThumbnail definition={definition} record={stored.record} />
      <span className="wrap-anywhere -ml-1 line-clamp-2 pl-1">
        {formatRecordName(definition, stored.record)}
      </span>
    </Link>
  );
}

export function buildStoredRecordColumns(type: RecordType): Column<StoredRecord>[] {
  const [nameColumn, ...otherColumns] = buildFieldColumns(type);
  return [
    { ...nameColumn, renderCell: (stored) => <RecordLink type={type} stored={stored} /> },
    ...otherColumns,
    {
      labelKey: 'records.inApp',
      renderCell: (stored) => (
        <div className="min-[1400px]:w-max min-[1400px]:max-w-60">
          <RecordBadges stored={stored} />
        </div>
      ),
    },
    { labelKey: 'records.lastChange', renderCell: (stored) => <LastChange {...stored} /> },
  ];
}
