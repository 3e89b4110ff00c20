import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** Title of a tab, with `children` at the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mb-4 mt-2 min-h-11 flex-row items-center gap-2 px-5">
      <AppText
        role="heading"
        variant="title"
        className="flex-1"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
