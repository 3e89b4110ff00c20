import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../i18n/format';

interface LastChangeProps {
  changedAt: string;
  changedBy: string | null;
}

export function LastChange({ changedAt, changedBy }: LastChangeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="min-w-0 max-w-full">
      <p className="truncate md:max-w-56">{changedBy ?? t('records.source')}</p>
      <p className="whitespace-nowrap text-xs font-light text-secondary">
        {formatDateTime(changedAt)}
      </p>
    </div>
  );
}
