import type { ReactNode } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import {
  type SourceFormatUsage,
  type SourceStatus,
  updateSource,
} from '../../api/generated/client';
import { BLANK_OPTIONS, sourceFormSchema } from '../../domain/sourceDefinition';
import { useApiForm } from '../../hooks/useApiForm';
import { Form, SubmitButton } from '../form/Form';
import { SaveBar } from '../form/SaveBar';
import { UNGUARDED_NAVIGATION } from '../form/UnsavedChangesGuard';
import { LinkButton } from '../ui/Button';
import { SourceFields } from './SourceFields';

interface EditSourceFormProps {
  formats: SourceFormatUsage[];
  source: SourceStatus;
}

export function EditSourceForm({ formats, source }: EditSourceFormProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useApiForm({
    schema: sourceFormSchema,
    // `displayUrl` lacks the credentials, so the stored URL is kept unless a new one is typed.
    defaultValues: { ...source, url: '', options: { ...BLANK_OPTIONS, ...source.options } },
    sendValues: ({ url, format, options, intervalSeconds }) =>
      updateSource(source.id, { url: url || undefined, format, options, intervalSeconds }),
    onSuccess: () => {
      toast.success(t('records.saved'));
      return navigate('/sources', UNGUARDED_NAVIGATION);
    },
  });
  return (
    <Form form={form}>
      <SourceFields formats={formats} editedSource={source} />
      <SaveBar error={form.error}>
        <LinkButton to="/sources">{t('common.cancel')}</LinkButton>
        <SubmitButton>{t('common.save')}</SubmitButton>
      </SaveBar>
    </Form>
  );
}
