import { isFuture } from 'date-fns';

import type { StoredRecord } from './recordDefinition';

export function isPromoted(
  stored: StoredRecord,
): stored is StoredRecord & { promotedUntil: string } {
  return typeof stored.promotedUntil === 'string' && isFuture(stored.promotedUntil);
}
