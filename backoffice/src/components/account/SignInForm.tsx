import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn } from '../../api/generated/client';
import { signInBody } from '../../api/generated/requestSchemas';
import { useApiForm } from '../../hooks/useApiForm';
import { Field } from '../form/Field';
import { Form, SubmitButton } from '../form/Form';
import { FormError } from '../form/FormError';
import { PasswordInput } from '../form/PasswordInput';
import { TextInput } from '../form/textInputs';

interface SignInFormProps {
  email?: string;
  onSuccess: () => unknown;
}

export function SignInForm({ email = '', onSuccess }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: signInBody,
    defaultValues: { email, password: '' },
    sendValues: signIn,
    onSuccess,
  });
  return (
    <Form form={form}>
      <Field
        name="email"
        label={t('account.email')}
        input={TextInput}
        type="email"
        autoComplete="username"
      />
      <Field
        name="password"
        label={t('account.password')}
        input={PasswordInput}
        autoComplete="current-password"
      />
      <FormError error={form.error} />
      <SubmitButton>{t('account.signIn')}</SubmitButton>
    </Form>
  );
}
