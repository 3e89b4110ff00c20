import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { CARD_CLASSES, type CardRadius } from './Card';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface PressableCardProps extends PressableScaleProps {
  radius?: CardRadius;
}

export function PressableCard({
  radius = 'main',
  className,
  ...pressableProps
}: PressableCardProps): ReactElement {
  return <PressableScale className={clsx(CARD_CLASSES[radius], className)} {...pressableProps} />;
}
