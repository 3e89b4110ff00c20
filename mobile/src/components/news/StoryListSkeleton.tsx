import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

interface StoryListSkeletonProps {
  /** The number of rows below the lead story. */
  rowCount: number;
  className?: string;
}

export function StoryListSkeleton({
  rowCount,
  className = '',
}: StoryListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup className={`gap-3 ${className}`}>
      <Skeleton className="h-[216px] rounded-3xl" />
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} radius="list" className="flex-row items-center gap-3 p-3.5">
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 rounded-full" />
            <Skeleton className="h-3.5 w-[70%] rounded-full" />
            <Skeleton className="h-2.5 w-2/5 rounded-full" />
          </View>
          <Skeleton className="h-[84px] w-[84px] rounded-2xl" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
