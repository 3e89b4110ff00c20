import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const CARD_COUNT = 4;

export function EpisodeListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <Skeleton className="mb-2 h-40 w-40 self-center rounded-3xl" />
      <Skeleton className="h-6 w-48 self-center rounded-full" />
      <Skeleton className="mb-2 h-3.5 w-24 self-center rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} radius="list" className="flex-row items-center gap-3 p-4">
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-11/12 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
          <Skeleton className="h-11 w-11 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
