import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { promoteArticle } from '../../api/generated/client';
import { promoteArticleBody } from '../../api/generated/requestSchemas';
import { refreshQueries } from '../../api/queryClient';
import { useApiForm } from '../../hooks/useApiForm';
import { Field } from '../form/Field';
import { Form, SubmitButton } from '../form/Form';
import { FormError } from '../form/FormError';
import { IntegerInput } from '../form/textInputs';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';

export function PromotionDialog({
  articleId,
  onClose,
}: {
  articleId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: promoteArticleBody,
    defaultValues: promoteArticleBody.parse({}),
    sendValues: (promotion) => promoteArticle(articleId, promotion),
    onSuccess: () => refreshQueries().then(onClose),
  });
  return (
    <Dialog title={t('promotion.title')} onClose={onClose}>
      <Form form={form}>
        <Field
          name="priority"
          label={t('promotion.priority')}
          hint={t('promotion.priorityHint')}
          input={IntegerInput}
        />
        <Field name="durationHours" label={t('promotion.durationHours')} input={IntegerInput} />
        <FormError error={form.error} />
        <DialogActions>
          <Button onClick={onClose}>{t('common.cancel')}</Button>
          <SubmitButton>{t('promotion.promote')}</SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
