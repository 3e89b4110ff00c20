import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';

import { queryClient } from '../api/queryClient';
import { AccountLayout } from '../components/account/AccountLayout';
import { SignInForm } from '../components/account/SignInForm';

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const returnPath: string = useLocation().state?.returnPath ?? '/';

  async function openReturnPath(): Promise<void> {
    queryClient.removeQueries();
    await navigate(returnPath, { replace: true });
  }

  return (
    <AccountLayout title={t('account.signIn')} description={t('account.signInMessage')}>
      <SignInForm onSuccess={openReturnPath} />
      <Link to="/forgot-password" className="link self-center">
        {t('account.forgotPassword')}
      </Link>
    </AccountLayout>
  );
}
