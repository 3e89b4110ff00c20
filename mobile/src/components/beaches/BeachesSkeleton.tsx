import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ROW_COUNT = 4;

export function BeachesSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <Skeleton className="my-[3px] h-3 w-28 self-center rounded-full" />
      <Skeleton className="h-[250px] rounded-3xl" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} className="flex-row items-center gap-3 p-3">
          <Skeleton className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-5/6 rounded-full" />
          </View>
          <Skeleton className="h-[72px] w-[26%] rounded-2xl" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
