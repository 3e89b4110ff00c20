import type { RecordType } from '../api/generated/client';
import { RECORD_DEFINITIONS } from './definitions';
import type { StoredRecord } from './recordDefinition';

interface RecordQuery {
  queryKey: string[];
  queryFn: () => Promise<StoredRecord>;
  gcTime: number;
}

/** `gcTime` is 0 so that a form never opens on an outdated copy. */
export function buildRecordQuery(type: RecordType, id: string): RecordQuery {
  return {
    queryKey: ['record', type, id],
    queryFn: () => RECORD_DEFINITIONS[type].getRecord(id),
    gcTime: 0,
  };
}
