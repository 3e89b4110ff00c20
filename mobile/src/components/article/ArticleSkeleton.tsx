import type { ReactElement } from 'react';

import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function ArticleSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3.5 px-5">
      <Skeleton className="aspect-[1.6] w-full rounded-3xl" />
      <Skeleton className="h-6 w-16 rounded-full" />
      <Skeleton className="h-6 rounded-full" />
      <Skeleton className="h-6 w-3/4 rounded-full" />
      <Skeleton className="mb-4 h-3 w-1/2 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 w-2/3 rounded-full" />
    </SkeletonGroup>
  );
}
