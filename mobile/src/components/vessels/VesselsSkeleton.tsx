import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function VesselsSkeleton({ className = '' }: { className?: string }): ReactElement {
  return (
    <SkeletonGroup className={`gap-3 ${className}`}>
      {[0, 1].map((cardIndex) => (
        <Card key={cardIndex}>
          <Skeleton className="h-44" />
          <View className="gap-2.5 p-4">
            <Skeleton className="h-4 w-2/5 rounded-full" />
            <Skeleton className="h-3 w-3/5 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
