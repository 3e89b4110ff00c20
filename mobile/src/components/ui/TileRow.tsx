import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from './useIsNarrow';

const MIN_TWO_COLUMN_WIDTH = 280;

/** Places `flex-1` tiles side by side, or one below the other at large text sizes. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  if (!useIsNarrow(MIN_TWO_COLUMN_WIDTH)) {
    return <View className="flex-row gap-3">{children}</View>;
  }
  return (
    <View className="gap-3">
      {Children.map(children, (tile) => (
        <View className="flex-row">{tile}</View>
      ))}
    </View>
  );
}
