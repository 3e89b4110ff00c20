import { Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';

import { type Invitation, inviteStaffMember } from '../../api/generated/client';
import { inviteStaffMemberBody } from '../../api/generated/requestSchemas';
import { refreshQueries } from '../../api/queryClient';
import { type ApiForm, useApiForm } from '../../hooks/useApiForm';
import { getLanguage } from '../../i18n/format';
import { listChoices } from '../../records/choices';
import { ChoiceInput } from '../form/ChoiceInput';
import { Field } from '../form/Field';
import { Form, SubmitButton } from '../form/Form';
import { FormError } from '../form/FormError';
import { TextInput } from '../form/textInputs';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { Card } from '../ui/Card';

export function InvitationCard(): ReactNode {
  const { t } = useTranslation();
  const form: ApiForm<Invitation> = useApiForm({
    schema: inviteStaffMemberBody,
    defaultValues: { email: '', role: 'editor', language: getLanguage() },
    sendValues: (invitation) => inviteStaffMember(invitation).finally(refreshQueries),
    onSuccess: ({ email }) => {
      toast.success(t('staff.invitationSent', { email }));
      form.methods.reset();
    },
  });
  return (
    <Card title={t('staff.invite')}>
      <Form form={form}>
        <Field
          name="email"
          label={t('account.email')}
          input={TextInput}
          type="email"
          autoComplete="off"
        />
        <Field
          name="role"
          label={t('staff.role')}
          input={ChoiceInput}
          choices={listChoices('role')}
        />
        <Field
          name="language"
          label={t('staff.mailLanguage')}
          input={ChoiceInput}
          choices={listChoices('language')}
        />
        <FormError error={form.error} />
        <SubmitButton icon={Send}>{t('staff.sendInvitation')}</SubmitButton>
        {form.methods.formState.isDirty && <UnsavedChangesGuard />}
      </Form>
    </Card>
  );
}
