import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeachRank } from '../../api/generated/models';
import type { Resource } from '../../api/resource';
import { QueryState } from '../query/QueryState';
import { BeachesSkeleton } from './BeachesSkeleton';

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
      skeleton={<BeachesSkeleton rowCount={2} />}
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
