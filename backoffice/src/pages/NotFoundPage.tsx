import { Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/layout/Page';
import { LinkButton } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('navigation.notFound')}>
      <EmptyState
        icon={Compass}
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
      >
        <LinkButton to="/" variant="primary">
          {t('navigation.openDashboard')}
        </LinkButton>
      </EmptyState>
    </Page>
  );
}
