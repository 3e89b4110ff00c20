import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = {
  list: 'overflow-hidden rounded-2xl border border-border bg-card',
  main: 'overflow-hidden rounded-3xl border border-border bg-card',
};

export type CardRadius = keyof typeof CARD_CLASSES;

interface CardProps extends ViewProps {
  radius?: CardRadius;
}

export function Card({ radius = 'main', className, ...viewProps }: CardProps): ReactElement {
  return <View className={clsx(CARD_CLASSES[radius], className)} {...viewProps} />;
}
