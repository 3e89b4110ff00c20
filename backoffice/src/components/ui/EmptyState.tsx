import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconCircle } from './IconCircle';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="flex flex-col items-center px-5 py-12 text-center">
      <IconCircle icon={icon} tone={tone} isLarge />
      <h2 className="mt-5 text-lg font-semibold">{title}</h2>
      <p className="wrap-anywhere mt-1 max-w-sm text-secondary">{message}</p>
      {children && <div className="mt-5 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}
