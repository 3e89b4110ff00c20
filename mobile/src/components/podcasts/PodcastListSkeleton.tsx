import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const CARD_COUNT = 3;

export function PodcastListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-4 p-3">
          <Skeleton className="h-28 w-28 rounded-2xl" />
          <View className="flex-1 gap-3">
            <Skeleton className="h-5 w-4/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
