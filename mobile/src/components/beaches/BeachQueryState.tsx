import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeachRank } from '../../api/generated/models';
import type { Resource } from '../../api/resource';
import { QueryState } from '../query/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

interface BeachQueryStateProps {
  resource: Resource<BeachRank | null>;
  children: (beach: BeachRank) => ReactElement;
}

export function BeachQueryState({ resource, children }: BeachQueryStateProps): ReactElement {
  const { t } = useTranslation('beaches');
  const navigation = useNavigation();

  return (
    <QueryState
      resource={resource}
      skeleton={
        <SkeletonGroup className="gap-3 px-5">
          <Skeleton className="h-[250px] rounded-3xl" />
          <Skeleton className="h-6 w-20 rounded-full" />
          <Skeleton className="h-7 w-2/5 rounded-full" />
          <Skeleton className="h-3.5 w-1/4 rounded-full" />
          <Skeleton className="h-[72px] rounded-3xl" />
        </SkeletonGroup>
      }
      errorTitle={t('loadFailed')}
      empty={{
        icon: 'umbrella-outline',
        title: t('unlisted.title'),
        message: t('unlisted.message'),
        action: {
          label: t('unlisted.action'),
          onPress: () => navigation.dispatch(StackActions.popTo('Beaches')),
        },
      }}
    >
      {children}
    </QueryState>
  );
}
