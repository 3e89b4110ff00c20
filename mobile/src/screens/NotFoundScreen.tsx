import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const linkTo = useLinkTo();

  return (
    <Screen>
      <StackHeader />
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => linkTo('/') }}
      />
    </Screen>
  );
}
