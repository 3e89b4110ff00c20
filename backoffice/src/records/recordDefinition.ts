import type { LucideIcon } from 'lucide-react';
import type { ZodType } from 'zod';

import type {
  ListArticleRecordsParams,
  StoredArticle,
  StoredCamera,
  StoredFlight,
} from '../api/generated/client';
import type { fields } from '../i18n/en/fields';

export type ChoiceKind = 'eventCategory' | 'flightStatus' | 'weatherIcon' | 'weekday';

export type FieldKind =
  | ChoiceKind
  | 'beach'
  | 'boolean'
  | 'date'
  | 'dateTime'
  | 'decimal'
  | 'forecast'
  | 'image'
  | 'integer'
  | 'longText'
  | 'mediaUrl'
  | 'names'
  | 'richText'
  | 'text'
  | 'time'
  | 'url'
  | 'wideText';

export type FieldName = keyof typeof fields;
export type RecordValues = Partial<Record<FieldName, unknown>>;
/** What every stored record has, and optionally what articles and cameras add. */
export type StoredRecord = Omit<StoredFlight, 'record'> &
  Partial<Omit<StoredArticle & StoredCamera, 'record'>> & { record: RecordValues };
export type StoredRecordPage = { items: StoredRecord[]; totalCount: number };

/** Everything that the shared table and form need to know about one record type. */
export interface RecordDefinition<Draft = RecordValues> {
  icon: LucideIcon;
  schema: ZodType<Draft>;
  /** In the order of the form. */
  fields: { [Name in keyof Draft]: FieldKind };
  /** The first column names the record. */
  columns: FieldName[];
  /** The date and time fields that start at the present in a new record. */
  defaultsToNow?: FieldName[];
  initialValues?: RecordValues;
  isSingleton?: boolean;
  listRecords(parameters: ListArticleRecordsParams): Promise<StoredRecordPage>;
  getRecord(id: string): Promise<StoredRecord>;
  createRecord(draft: Draft): Promise<StoredRecord>;
  updateRecord(id: string, draft: Draft, parameters: { version: number }): Promise<StoredRecord>;
  deleteRecord(id: string, parameters: { version: number }): Promise<unknown>;
}

/** Fails the type check unless `fields` lists exactly the fields of the server's draft. */
export function defineRecord<Draft extends RecordValues>(
  definition: RecordDefinition<Draft> & { fields: Record<keyof Draft, FieldKind> },
): RecordDefinition {
  return definition as RecordDefinition;
}

export function listFields(definition: RecordDefinition): [FieldName, FieldKind][] {
  return Object.entries(definition.fields) as [FieldName, FieldKind][];
}
