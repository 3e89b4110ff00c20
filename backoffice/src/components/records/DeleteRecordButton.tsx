import { Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import type { RecordType } from '../../api/generated/client';
import { useAction } from '../../hooks/useAction';
import { RECORD_DEFINITIONS } from '../../records/definitions';
import { formatRecordName } from '../../records/formatField';
import type { StoredRecord } from '../../records/recordDefinition';
import { UNGUARDED_NAVIGATION } from '../form/UnsavedChangesGuard';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DeleteRecordButton({
  type,
  stored,
}: {
  type: RecordType;
  stored: StoredRecord;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const definition = RECORD_DEFINITIONS[type];
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await definition.deleteRecord(stored.id, { version: stored.version });
    await navigate('..', UNGUARDED_NAVIGATION);
  }, t('records.deleted'));

  return (
    <>
      <Button variant="dangerOutline" icon={Trash2} onClick={() => setIsConfirming(true)}>
        {t('common.delete')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('records.deleteTitle', { name: formatRecordName(definition, stored.record) })}
          message={t('records.deleteMessage')}
          confirmLabel={t('common.delete')}
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
