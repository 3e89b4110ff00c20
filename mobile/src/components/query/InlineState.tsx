import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

/** The one-line counterpart of `EmptyState`, for a row inside a card. */
export function InlineState({ icon, title, action }: EmptyStateProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-4">
      <Icon name={icon} size={18} color="secondary" />
      <AppText variant="caption" color="secondary" className="flex-1 py-2">
        {title}
      </AppText>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}
