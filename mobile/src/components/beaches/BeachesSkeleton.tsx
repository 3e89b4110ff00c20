import type { ReactElement } from 'react';

import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function BeachesSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <Skeleton className="h-[250px] rounded-3xl" />
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Skeleton key={rowIndex} className="h-24 rounded-3xl" />
      ))}
    </SkeletonGroup>
  );
}
