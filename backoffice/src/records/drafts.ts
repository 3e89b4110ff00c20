import { getEmptyValue } from '../domain/fieldSchema';
import { getIslandDate } from '../domain/islandTime';
import {
  type FieldKind,
  listFields,
  type RecordDefinition,
  type RecordValues,
  type StoredRecord,
} from './recordDefinition';

const INITIAL_VALUES: Partial<Record<FieldKind, unknown>> = {
  boolean: false,
  flightStatus: 'scheduled',
  forecast: [],
  names: [],
};

export function buildEmptyDraft(definition: RecordDefinition, now: Date): RecordValues {
  const draft: RecordValues = {};
  for (const [name, kind] of listFields(definition)) {
    draft[name] = INITIAL_VALUES[kind] ?? getEmptyValue(definition.schema, name);
  }
  for (const name of definition.defaultsToNow ?? []) {
    draft[name] = definition.fields[name] === 'date' ? getIslandDate(now) : now.toISOString();
  }
  return { ...draft, ...definition.initialValues };
}

export function extractDraft(definition: RecordDefinition, record: RecordValues): RecordValues {
  return Object.fromEntries(listFields(definition).map(([name]) => [name, record[name]]));
}

/**
 * Returns the version that an edit of `opened` is saved against. An override, such as hiding the
 * record, raises its version without changing a field, and is therefore no conflict.
 */
export function selectVersion(
  definition: RecordDefinition,
  opened: StoredRecord,
  latest: StoredRecord,
): number {
  const serializeDraft = ({ record }: StoredRecord): string =>
    JSON.stringify(extractDraft(definition, record));
  return serializeDraft(opened) === serializeDraft(latest) ? latest.version : opened.version;
}
