import { Activity, Bell, CalendarDays, type LucideIcon, Ship, Trophy, Zap } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertReport, Topic } from '../../api/generated/client';
import { formatDateTime } from '../../i18n/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';

const ICONS_BY_TOPIC: Partial<Record<Topic, LucideIcon>> = {
  breaking: Zap,
  quakes: Activity,
  cruise: Ship,
  topbeach: Trophy,
};

function AlertRow({ alert }: { alert: AlertReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <li className="flex gap-3 sm:gap-4 px-5 py-4">
      <IconCircle
        icon={ICONS_BY_TOPIC[alert.topic] ?? CalendarDays}
        tone={alert.topic === 'breaking' ? 'danger' : 'primary'}
      />
      <div className="flex flex-1 items-start gap-x-4 gap-y-2 max-sm:flex-col">
        <div className="wrap-anywhere flex-1">
          <p className="font-medium">{alert.title}</p>
          <p className="line-clamp-2 font-light">{alert.body}</p>
          <p className="mt-0.5 text-xs font-light text-secondary">
            {formatDateTime(alert.createdAt)}
          </p>
          {alert.failedCount > 0 && <p className="mt-0.5 text-xs text-danger">{alert.lastError}</p>}
        </div>
        <div className="flex flex-wrap gap-1">
          {alert.isSending && <Badge tone="primary">{t('dashboard.sending')}</Badge>}
          <Badge tone={alert.sentCount > 0 ? 'success' : 'neutral'}>
            {t('dashboard.sentCount', { count: alert.sentCount })}
          </Badge>
          <Badge tone={alert.failedCount > 0 ? 'danger' : 'neutral'}>
            {t('dashboard.failedCount', { count: alert.failedCount })}
          </Badge>
        </div>
      </div>
    </li>
  );
}

export function RecentAlertsCard({ alerts }: { alerts: AlertReport[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('dashboard.recentAlerts')} isFlush>
      {alerts.length === 0 ? (
        <EmptyState
          icon={Bell}
          title={t('dashboard.noAlerts')}
          message={t('dashboard.noAlertsMessage')}
        />
      ) : (
        <ul className="divide-y">
          {alerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </ul>
      )}
    </Card>
  );
}
