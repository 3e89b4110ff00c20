import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../ui/RowGroup';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ROW_COUNT = 5;

/** A section heading and its rows, below the placeholders in `children`. */
export function RowsSkeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      {children}
      <Skeleton className="mb-1 mt-3 h-5 w-40 rounded-full" />
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <View key={rowIndex} className="h-16 flex-row items-center gap-4 px-4">
            <Skeleton className="h-10 w-11 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-2.5 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
