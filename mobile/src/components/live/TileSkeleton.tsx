import type { ReactElement } from 'react';

import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function TileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[108px] rounded-3xl" />
    </SkeletonGroup>
  );
}
