import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { EmptyStateProps } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';
import { TextButton } from '../ui/TextButton';

/** The compact counterpart of `EmptyState`, narrow enough for half of a row. */
export function BlockState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card className={`grow items-center justify-center px-3 pt-4 ${action ? 'pb-1' : 'pb-4'}`}>
      <View className="items-center gap-2">
        <IconCircle icon={icon} tone="neutral" />
        <AppText variant="caption" weight="medium" className="text-center">
          {title}
        </AppText>
      </View>
      {/* There is space for one next step, so an action replaces the message. */}
      {message && !action ? (
        <AppText variant="caption" color="secondary" className="text-center">
          {message}
        </AppText>
      ) : null}
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </Card>
  );
}
