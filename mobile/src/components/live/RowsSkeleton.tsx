import type { PropsWithChildren, ReactElement } from 'react';

import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { SkeletonRows } from '../ui/SkeletonRows';

/** A section heading and its rows, below the placeholders in `children`. */
export function RowsSkeleton({ children }: PropsWithChildren): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      {children}
      <Skeleton className="mb-1 mt-3 h-5 w-40 rounded-full" />
      <SkeletonRows leadingClassName="h-10 w-11 rounded-xl" />
    </SkeletonGroup>
  );
}
