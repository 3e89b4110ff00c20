import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ROW_COUNT = 4;

export function EventListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <View className="flex-row gap-2 py-[3px]">
        <Skeleton className="h-[38px] w-14 rounded-full" />
        <Skeleton className="h-[38px] flex-1 rounded-full" />
        <Skeleton className="h-[38px] flex-1 rounded-full" />
        <Skeleton className="h-[38px] flex-1 rounded-full" />
      </View>
      <View className="flex-row items-center justify-between">
        <Skeleton className="h-4 w-28 rounded-full" />
        <Skeleton className="h-[30px] w-[50px] rounded-full" />
      </View>
      <Skeleton className="mt-1 h-3 w-16 rounded-full" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} className="flex-row items-center gap-3 p-3">
          <Skeleton className="h-[92px] w-[92px] rounded-2xl" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-16 rounded-full" />
            <Skeleton className="h-4 w-11/12 rounded-full" />
            <Skeleton className="h-3 w-2/3 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
