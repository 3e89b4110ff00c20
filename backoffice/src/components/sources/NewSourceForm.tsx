import { type ReactNode, useEffect, useState } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import {
  createSource,
  previewSourceRecords,
  type SourceDefinition,
  type SourceFormatUsage,
} from '../../api/generated/client';
import { BLANK_OPTIONS, sourceFormSchema } from '../../domain/sourceDefinition';
import { useApiForm } from '../../hooks/useApiForm';
import { Form, SubmitButton } from '../form/Form';
import { SaveBar } from '../form/SaveBar';
import { UNGUARDED_NAVIGATION } from '../form/UnsavedChangesGuard';
import { LinkButton } from '../ui/Button';
import { SourceFields } from './SourceFields';
import { SourcePreviewCard, type TypedSourcePreview } from './SourcePreviewCard';

const newSourceSchema = sourceFormSchema.extend({ url: sourceFormSchema.shape.url.min(1) });

/** The first submission previews the source. The second adds it, unless a field has changed. */
export function NewSourceForm({ formats }: { formats: SourceFormatUsage[] }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [preview, setPreview] = useState<TypedSourcePreview>();
  const form = useApiForm({
    schema: newSourceSchema,
    defaultValues: {
      recordType: 'articles',
      format: 'wordpress',
      url: '',
      options: BLANK_OPTIONS,
      intervalSeconds: null,
    },
    sendValues: async (definition) => {
      if (!preview) {
        await loadPreview(definition);
        return;
      }
      await createSource(definition);
      toast.success(t('sources.added'));
      await navigate('/sources', UNGUARDED_NAVIGATION);
    },
  });
  const { getValues, subscribe } = form.methods;

  /** Discards the response if a field changed during the request. */
  async function loadPreview(definition: SourceDefinition): Promise<void> {
    const submittedValues = JSON.stringify(getValues());
    const response = await previewSourceRecords(definition);
    if (JSON.stringify(getValues()) === submittedValues) {
      setPreview({ ...response, type: definition.recordType });
    }
  }

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setPreview(undefined),
      }),
    [subscribe],
  );

  return (
    <Form form={form}>
      <SourceFields formats={formats} />
      {preview && <SourcePreviewCard preview={preview} />}
      <SaveBar error={form.error}>
        <LinkButton to="/sources">{t('common.cancel')}</LinkButton>
        <SubmitButton>{t(preview ? 'sources.add' : 'common.preview')}</SubmitButton>
      </SaveBar>
    </Form>
  );
}
