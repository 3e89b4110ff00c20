import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';

import { useAccount } from '../../hooks/useAccount';
import { Page } from '../layout/Page';
import { EmptyState } from '../ui/EmptyState';

export function AdministratorGate(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  if (role === 'administrator') {
    return <Outlet />;
  }
  return (
    <Page title={t('navigation.administration')}>
      <EmptyState
        icon={Lock}
        title={t('navigation.forbiddenTitle')}
        message={t('errors.forbidden')}
      />
    </Page>
  );
}
