import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../ui/RowGroup';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ROW_COUNT = 6;

export function ScheduleSkeleton({ className }: { className?: string }): ReactElement {
  return (
    <SkeletonGroup className={className}>
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="h-16 flex-row items-center gap-4 px-4">
            <Skeleton className="h-4 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-1/3 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
