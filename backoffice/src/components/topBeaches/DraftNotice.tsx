import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopBeachesDraft } from '../../api/generated/client';
import { formatDate, formatDateTime } from '../../i18n/format';
import { Notice } from '../ui/Notice';

export function DraftNotice({ draft }: { draft: TopBeachesDraft }): ReactNode {
  const { t } = useTranslation();
  const { listDate, changedAt, changedBy } = draft;
  if (draft.isReadOnly) {
    return (
      <Notice tone="primary" icon={Lock}>
        {t('topBeaches.readOnly')}
      </Notice>
    );
  }
  if (draft.isPublished && changedAt) {
    return (
      <Notice tone="success">
        {t('topBeaches.publishedBy', {
          time: formatDateTime(changedAt),
          author: changedBy ?? t('records.source'),
        })}
      </Notice>
    );
  }
  return (
    <Notice tone="primary">
      {listDate
        ? t('topBeaches.startsFrom', { date: formatDate(listDate) })
        : t('topBeaches.firstList')}
    </Notice>
  );
}
