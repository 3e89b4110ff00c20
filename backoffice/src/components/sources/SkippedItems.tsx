import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkippedItem } from '../../api/generated/client';

export function SkippedItems({
  items,
  totalCount,
}: {
  items: SkippedItem[];
  totalCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    totalCount > 0 && (
      <details className="wrap-anywhere text-warning">
        <summary className="cursor-pointer">
          {t('sources.skippedCount', { count: totalCount })}
        </summary>
        <ul lang="en" className="mt-1 space-y-1 text-xs">
          {items.map(({ label, reason }, index) => (
            <li key={index}>
              {label}: {reason}
            </li>
          ))}
        </ul>
      </details>
    )
  );
}
