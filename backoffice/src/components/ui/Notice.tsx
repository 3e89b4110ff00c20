import { clsx } from 'clsx';
import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { TONE_CLASSES } from './tones';

const ICONS_BY_TONE = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: keyof typeof ICONS_BY_TONE;
  icon?: LucideIcon;
  actions?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, icon, actions, children }: NoticeProps): ReactNode {
  const Icon = icon ?? ICONS_BY_TONE[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex gap-3 rounded-xl px-4 py-3', TONE_CLASSES[tone])}
    >
      <Icon className="mt-px size-[18px] shrink-0" />
      <div className="wrap-anywhere">
        {children}
        {actions && <div className="mt-3 flex flex-wrap gap-2">{actions}</div>}
      </div>
    </div>
  );
}
