import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteError } from 'react-router';

import { LinkButton } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { describeError } from '../i18n/errorMessages';

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  const error = useRouteError();
  return (
    <main className="pt-24">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('navigation.crashTitle')}
        message={describeError(error)}
      >
        <LinkButton to="/" reloadDocument variant="primary">
          {t('navigation.openDashboard')}
        </LinkButton>
      </EmptyState>
    </main>
  );
}
