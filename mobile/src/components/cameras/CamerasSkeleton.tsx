import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { CameraGrid } from './CameraGrid';

const TILE_COUNT = 6;

export function CamerasSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="px-5">
      <CameraGrid>
        {Array.from({ length: TILE_COUNT }, (_, tileIndex) => (
          <View key={tileIndex} className="gap-3">
            <Skeleton className="aspect-[9/8] rounded-3xl" />
            <Skeleton className="ml-1 h-4 w-3/5 rounded-full" />
          </View>
        ))}
      </CameraGrid>
    </SkeletonGroup>
  );
}
