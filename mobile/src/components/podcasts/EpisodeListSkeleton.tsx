import type { ReactElement } from 'react';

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
        <Skeleton key={index} className="h-[76px] rounded-2xl" />
      ))}
    </SkeletonGroup>
  );
}
