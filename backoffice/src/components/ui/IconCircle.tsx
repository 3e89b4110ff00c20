import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Tone, TONE_CLASSES } from './tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  isLarge?: boolean;
}

export function IconCircle({ icon: Icon, tone, isLarge }: IconCircleProps): ReactNode {
  return (
    <span
      className={clsx(
        'flex shrink-0 items-center justify-center rounded-full',
        isLarge ? 'size-28' : 'size-10',
        TONE_CLASSES[tone],
      )}
    >
      <Icon className="size-[45%]" strokeWidth={isLarge ? 1.25 : 2} />
    </span>
  );
}
