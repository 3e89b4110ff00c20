import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';

import { hasErrorCode } from '../../api/errors';
import { getOwnAccount } from '../../api/generated/client';
import { ACCOUNT_QUERY_KEY, refreshQueries } from '../../api/queryClient';
import { AccountContext } from '../../hooks/useAccount';
import { NavigationPanel } from '../layout/NavigationPanel';
import { Dialog } from '../ui/Dialog';
import { QueryState } from '../ui/QueryState';
import { SignInForm } from './SignInForm';

/** When a session ends, the page stays mounted under a sign-in dialog and keeps its input. */
export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const { pathname, search } = useLocation();
  const query = useQuery({ queryKey: [ACCOUNT_QUERY_KEY], queryFn: getOwnAccount });
  const isSignedOut = hasErrorCode(query.error, 'unauthorized');

  if (!query.data) {
    return isSignedOut ? (
      <Navigate to="/sign-in" state={{ returnPath: pathname + search }} replace />
    ) : (
      <main className="mx-auto max-w-xl pt-24">
        <QueryState query={query}>{() => null}</QueryState>
      </main>
    );
  }
  return (
    <AccountContext value={query.data}>
      <aside className="fixed inset-y-0 left-0 max-lg:hidden">
        <NavigationPanel />
      </aside>
      <div className="lg:pl-64">
        <Outlet />
      </div>
      <ScrollRestoration />
      {isSignedOut && (
        <Dialog title={t('account.sessionEnded')}>
          <p className="text-secondary">{t('account.sessionEndedMessage')}</p>
          <SignInForm email={query.data.email} onSuccess={refreshQueries} />
          <Link to="/forgot-password" target="_blank" className="link self-center">
            {t('account.forgotPassword')}
          </Link>
        </Dialog>
      )}
    </AccountContext>
  );
}
