import { Lock } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import type { RecordType } from '../../api/generated/client';
import { queryClient } from '../../api/queryClient';
import { useApiForm } from '../../hooks/useApiForm';
import { getRecordPath, RECORD_DEFINITIONS } from '../../records/definitions';
import { buildEmptyDraft, extractDraft, selectVersion } from '../../records/drafts';
import { listFields, type StoredRecord } from '../../records/recordDefinition';
import { buildRecordQuery } from '../../records/recordQuery';
import { Form, SubmitButton } from '../form/Form';
import { SaveBar } from '../form/SaveBar';
import { UNGUARDED_NAVIGATION } from '../form/UnsavedChangesGuard';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { RecordField } from './RecordField';

export function RecordForm({
  type,
  stored,
}: {
  type: RecordType;
  stored?: StoredRecord;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const definition = RECORD_DEFINITIONS[type];
  const [opened] = useState(stored);
  const isReadOnly = Boolean(opened?.sourceId);
  const form = useApiForm({
    schema: definition.schema,
    defaultValues: opened
      ? extractDraft(definition, opened.record)
      : buildEmptyDraft(definition, new Date()),
    sendValues: async (draft, { isOverwriting }) => {
      if (!opened) {
        return definition.createRecord(draft);
      }
      const latest = await definition.getRecord(opened.id);
      const version = isOverwriting ? latest.version : selectVersion(definition, opened, latest);
      return definition.updateRecord(opened.id, draft, { version });
    },
    onSuccess: (saved) => {
      toast.success(t('records.saved'));
      queryClient.setQueryData(buildRecordQuery(type, saved.id).queryKey, saved);
      return navigate(getRecordPath(type, saved.id), UNGUARDED_NAVIGATION);
    },
  });

  return (
    <Form form={form} isReadOnly={isReadOnly}>
      {Boolean(stored?.sourceId) && (
        <Notice tone="primary" icon={Lock}>
          {t('records.readOnly')}
        </Notice>
      )}
      <Card>
        <div className="grid grid-cols-1 gap-5 sm:grid-cols-2">
          {listFields(definition).map(([name, kind]) => (
            <RecordField key={name} name={name} kind={kind} />
          ))}
        </div>
      </Card>
      {!isReadOnly && (
        <SaveBar error={form.error} onOverwrite={form.submitOverConflict}>
          <LinkButton to="..">{t('common.cancel')}</LinkButton>
          <SubmitButton>{t(opened ? 'common.save' : 'common.publish')}</SubmitButton>
        </SaveBar>
      )}
    </Form>
  );
}
