import type { ReactElement } from 'react';

import { SkeletonGroup } from '../ui/SkeletonGroup';
import { SkeletonRows } from '../ui/SkeletonRows';

export function ScheduleSkeleton({ className }: { className?: string }): ReactElement {
  return (
    <SkeletonGroup className={className}>
      <SkeletonRows leadingClassName="h-4 w-10 rounded-full" />
    </SkeletonGroup>
  );
}
