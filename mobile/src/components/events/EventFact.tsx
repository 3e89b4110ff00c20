import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export function EventFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3 px-4 py-3">
      <Icon name={icon} size={20} color="primaryText" />
      <AppText selectable variant="bodySmall" weight="medium" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
