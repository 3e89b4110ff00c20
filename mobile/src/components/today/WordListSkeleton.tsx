import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const ROW_COUNT = 5;

export function WordListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} radius="list" className="gap-3 p-4">
          <Skeleton className="h-5 w-1/3 rounded-full" />
          <Skeleton className="h-3.5 w-1/2 rounded-full" />
          <Skeleton className="h-3 w-5/6 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
