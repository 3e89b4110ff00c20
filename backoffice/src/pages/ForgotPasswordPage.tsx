import { MailCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { requestPasswordReset } from '../api/generated/client';
import { requestPasswordResetBody } from '../api/generated/requestSchemas';
import { AccountLayout } from '../components/account/AccountLayout';
import { Field } from '../components/form/Field';
import { Form, SubmitButton } from '../components/form/Form';
import { FormError } from '../components/form/FormError';
import { TextInput } from '../components/form/textInputs';
import { Notice } from '../components/ui/Notice';
import { useApiForm } from '../hooks/useApiForm';

export function ForgotPasswordPage(): ReactNode {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string>();
  const form = useApiForm({
    schema: requestPasswordResetBody,
    defaultValues: { email: '' },
    sendValues: (request) => requestPasswordReset(request).then(() => setRecipient(request.email)),
  });

  return (
    <AccountLayout
      title={t('account.forgotPassword')}
      description={t('account.forgotPasswordMessage')}
    >
      <Form form={form}>
        <Field
          name="email"
          label={t('account.email')}
          input={TextInput}
          type="email"
          autoComplete="username"
        />
        <FormError error={form.error} />
        {recipient && !form.error && (
          <Notice tone="success" icon={MailCheck}>
            {t('account.linkSent', { email: recipient })}
          </Notice>
        )}
        <SubmitButton>{t('account.sendLink')}</SubmitButton>
      </Form>
      <Link to="/sign-in" className="link self-center">
        {t('account.backToSignIn')}
      </Link>
    </AccountLayout>
  );
}
