import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';

import { hasErrorCode } from '../api/errors';
import { resetPassword } from '../api/generated/client';
import { resetPasswordBody, resetPasswordBodyPasswordMin } from '../api/generated/requestSchemas';
import { queryClient } from '../api/queryClient';
import { AccountLayout } from '../components/account/AccountLayout';
import { Field } from '../components/form/Field';
import { Form, SubmitButton } from '../components/form/Form';
import { FormError } from '../components/form/FormError';
import { PasswordInput } from '../components/form/PasswordInput';
import { Notice } from '../components/ui/Notice';
import { useApiForm } from '../hooks/useApiForm';

const passwordSchema = resetPasswordBody.pick({ password: true });

export function SetPasswordPage({ purpose }: { purpose: 'invitation' | 'reset' }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const token = new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
  const form = useApiForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    sendValues: ({ password }) => resetPassword({ token, password }),
    onSuccess: () => {
      queryClient.removeQueries();
      return navigate('/', { replace: true });
    },
  });

  return (
    <AccountLayout
      title={t(`account.${purpose}.title`)}
      description={t(`account.${purpose}.message`)}
    >
      <Form form={form}>
        <Field
          name="password"
          label={t('account.newPassword')}
          hint={t('account.passwordHint', { minLength: resetPasswordBodyPasswordMin })}
          input={PasswordInput}
          autoComplete="new-password"
        />
        {!token || hasErrorCode(form.error, 'invalid_token') ? (
          <Notice tone="danger">{t(`account.${purpose}.invalidLink`)}</Notice>
        ) : (
          <FormError error={form.error} />
        )}
        <SubmitButton disabled={!token}>{t(`account.${purpose}.submit`)}</SubmitButton>
      </Form>
      <Link to="/sign-in" className="link self-center">
        {t('account.backToSignIn')}
      </Link>
    </AccountLayout>
  );
}
