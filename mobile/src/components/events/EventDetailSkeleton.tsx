import type { ReactElement } from 'react';

import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function EventDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <Skeleton className="aspect-[5/3] rounded-3xl" />
      <Skeleton className="h-6 w-20 rounded-full" />
      <Skeleton className="h-7 w-4/5 rounded-full" />
      <Skeleton className="h-36 rounded-3xl" />
      <Skeleton className="h-[72px] rounded-3xl" />
      <Skeleton className="mt-1 h-4 rounded-full" />
      <Skeleton className="h-4 w-3/4 rounded-full" />
    </SkeletonGroup>
  );
}
