import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { TextButton } from './TextButton';
import type { Action } from './types';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    // The negative margin offsets the height that the action's 44 px touch target adds.
    <View className="-mb-2 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}
