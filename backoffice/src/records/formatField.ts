import { t } from 'i18next';

import { getIslandDate } from '../domain/islandTime';
import { formatDate, formatDateTime, formatNumber } from '../i18n/format';
import { listChoices } from './choices';
import type { FieldName, RecordDefinition, RecordValues } from './recordDefinition';

const NO_VALUE = '—';

export function formatField(
  definition: RecordDefinition,
  record: RecordValues,
  name: FieldName,
): string {
  const kind = definition.fields[name];
  const value = record[name];
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  if (text === '') {
    return NO_VALUE;
  }
  switch (kind) {
    case 'date':
      return formatDate(text);
    case 'dateTime':
      return record.isAllDay ? formatDate(getIslandDate(new Date(text))) : formatDateTime(text);
    case 'decimal':
    case 'integer':
      return formatNumber(Number(value));
    case 'boolean':
      return t(value ? 'common.yes' : 'common.no');
    case 'eventCategory':
    case 'flightStatus':
    case 'weatherIcon':
    case 'weekday':
      return listChoices(kind).find((choice) => choice.value === value)?.label ?? text;
    default:
      return text;
  }
}

export function formatRecordName(definition: RecordDefinition, record: RecordValues): string {
  return formatField(definition, record, definition.columns[0]);
}
