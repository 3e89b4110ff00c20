import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useIsNarrow } from './useIsNarrow';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

/** An empty or failed screen. It is centred in the free space, and scrolls at large text sizes. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(
        'grow items-center justify-center',
        isNarrow ? 'p-6' : 'px-8 pb-16 pt-8',
      )}
    >
      <View
        className={clsx(
          'items-center justify-center rounded-full bg-muted',
          isNarrow ? 'mb-4 h-20 w-20' : 'mb-6 h-28 w-28',
        )}
      >
        <Icon name={icon} size={isNarrow ? 36 : 48} color="secondary" />
      </View>
      <AppText
        role="heading"
        variant={isNarrow ? 'photoTitle' : 'headline'}
        className="text-center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText variant="bodySmall" color="secondary" className="mt-2 max-w-80 text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button className="mt-6" {...action} />}
    </ScrollView>
  );
}
