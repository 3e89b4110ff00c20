import type { ReactNode } from 'react';

import { describeError } from '../../i18n/errorMessages';
import { Notice } from '../ui/Notice';

export function FormError({
  error,
  actions,
}: {
  error: Error | null;
  actions?: ReactNode;
}): ReactNode {
  return (
    error && (
      <Notice tone="danger" actions={actions}>
        {describeError(error)}
      </Notice>
    )
  );
}
