import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 6;

/** `leadingClassName` shapes the block at the start of each row. */
export function SkeletonRows({ leadingClassName }: { leadingClassName: string }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="h-16 flex-row items-center gap-4 px-4">
          <Skeleton className={leadingClassName} />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5 rounded-full" />
            <Skeleton className="h-2.5 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
