import { Check, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Dashboard } from '../../api/generated/client';
import { useAccount } from '../../hooks/useAccount';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { type AttentionItem, listAttentionItems } from './attentionItems';

function AttentionRow({ icon, tone, title, message, path }: AttentionItem): ReactNode {
  return (
    <li className="relative flex items-center gap-3 sm:gap-4 px-5 py-4 has-[a:hover]:bg-background">
      <IconCircle icon={icon} tone={tone} />
      <div className="wrap-anywhere flex-1">
        <p className="font-medium">
          {path ? (
            <Link to={path} className="after:absolute after:inset-0">
              {title}
            </Link>
          ) : (
            title
          )}
        </p>
        <p className="font-light text-secondary">{message}</p>
      </div>
      {path && <ChevronRight className="size-4 shrink-0 text-secondary" />}
    </li>
  );
}

export function AttentionCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const items = listAttentionItems(dashboard, useAccount().role);
  return (
    <Card title={t('dashboard.attention')} isFlush>
      <ul className="divide-y">
        {items.map((item, index) => (
          <AttentionRow key={index} {...item} />
        ))}
        {items.length === 0 && (
          <AttentionRow
            icon={Check}
            tone="success"
            title={t('dashboard.allClear')}
            message={t('dashboard.allClearMessage')}
          />
        )}
      </ul>
    </Card>
  );
}
