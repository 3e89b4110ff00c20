import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LINE_WIDTH_CLASSES = ['w-3/5', 'w-4/5', 'w-2/5', 'w-2/3', 'w-1/2'];

export function Skeleton({ rowCount }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="space-y-6 p-5 motion-safe:animate-pulse"
    >
      {LINE_WIDTH_CLASSES.slice(0, rowCount).map((widthClass) => (
        <div key={widthClass} className="flex items-center gap-4">
          <div className="size-10 rounded-lg bg-gray-200" />
          <div className="flex-1 space-y-2">
            <div className={`h-3 rounded-full bg-gray-200 ${widthClass}`} />
            <div className="h-3 w-1/4 rounded-full bg-muted" />
          </div>
        </div>
      ))}
    </div>
  );
}
