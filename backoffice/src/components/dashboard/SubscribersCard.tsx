import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopicSubscribers } from '../../api/generated/client';
import { formatNumber } from '../../i18n/format';
import { Card } from '../ui/Card';

export function SubscribersCard({ subscribers }: { subscribers: TopicSubscribers[] }): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...subscribers.map(({ subscriberCount }) => subscriberCount));
  return (
    <Card title={t('dashboard.subscribers')}>
      <ul className="space-y-3.5">
        {subscribers.map(({ topic, subscriberCount }) => (
          <li key={topic}>
            <p className="flex justify-between gap-3">
              <span className="font-light">{t(`topics.${topic}`)}</span>
              <span className="font-semibold tabular-nums">{formatNumber(subscriberCount)}</span>
            </p>
            <div className="mt-1.5 h-1.5 rounded-full bg-muted">
              <div
                className="h-full rounded-full bg-primary"
                style={{ width: `${(100 * subscriberCount) / maxCount}%` }}
              />
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
