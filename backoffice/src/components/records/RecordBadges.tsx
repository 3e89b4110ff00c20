import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredRecord } from '../../records/recordDefinition';
import { isPromoted } from '../../records/promotion';
import { Badge } from '../ui/Badge';

export function RecordBadges({ stored }: { stored: StoredRecord }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap gap-1">
      {stored.isHidden ? (
        <Badge tone="neutral">{t('records.hidden')}</Badge>
      ) : (
        <Badge tone="success">{t('records.published')}</Badge>
      )}
      {stored.isBreakingActive && <Badge tone="danger">{t('records.breaking')}</Badge>}
      {isPromoted(stored) && <Badge tone="accent">{t('records.promoted')}</Badge>}
      {stored.isWatchable === false && <Badge tone="warning">{t('records.offline')}</Badge>}
      {stored.insecureUrlFields.length > 0 && (
        <Badge tone="warning">{t('records.insecureMedia')}</Badge>
      )}
    </div>
  );
}
