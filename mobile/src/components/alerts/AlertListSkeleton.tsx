import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ROW_COUNT = 5;

export function AlertListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <Skeleton className="mt-2 h-3 w-16 rounded-full" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} radius="list" className="flex-row gap-3 p-4">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3 w-20 rounded-full" />
            <Skeleton className="h-4 w-4/5 rounded-full" />
            <Skeleton className="h-3 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
