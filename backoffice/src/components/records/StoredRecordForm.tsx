import { type ReactNode, useState } from 'react';

import type { RecordType } from '../../api/generated/client';
import type { StoredRecord } from '../../records/recordDefinition';
import { RecordForm } from './RecordForm';

interface StoredRecordFormProps {
  type: RecordType;
  stored: StoredRecord;
}

/**
 * A read-only form is remounted for each version from its source. A form that has been editable
 * stays mounted, so it keeps its input even if a source takes the record over.
 */
export function StoredRecordForm({ type, stored }: StoredRecordFormProps): ReactNode {
  const [hasBeenEditable, setHasBeenEditable] = useState(false);
  if (stored.sourceId === null && !hasBeenEditable) {
    setHasBeenEditable(true);
  }
  return (
    <RecordForm key={hasBeenEditable ? 'editable' : stored.version} type={type} stored={stored} />
  );
}
