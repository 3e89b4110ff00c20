import { useMutation } from '@tanstack/react-query';
import { Pencil, RefreshCw, Trash2 } from 'lucide-react';
import { type ReactNode, useId, useState } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { deleteSource, pollSource, type SourceStatus } from '../../api/generated/client';
import { refreshQueries } from '../../api/queryClient';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n/errorMessages';
import { ActionMenu, ActionMenuItem } from '../ui/ActionMenu';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function SourceMenu({ source }: { source: SourceStatus }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useAction(() => deleteSource(source.id), t('sources.removed'));
  const pollToast = { id: useId() };
  const poll = useMutation({
    mutationFn: () => pollSource(source.id),
    onMutate: () => toast.loading(t('sources.polling'), pollToast),
    onSuccess: ({ source: { failingSince, lastErrorCode }, ...counts }) =>
      failingSince && lastErrorCode
        ? toast.error(t(`errors.${lastErrorCode}`), pollToast)
        : toast.success(t('sources.polled', counts), pollToast),
    onError: (error) => toast.error(describeError(error), pollToast),
    onSettled: refreshQueries,
  });

  return (
    <>
      <ActionMenu
        label={t('common.actionsFor', { name: t(`recordTypes.${source.recordType}.title`) })}
      >
        <ActionMenuItem icon={RefreshCw} onClick={() => poll.mutate()}>
          {t('sources.poll')}
        </ActionMenuItem>
        <ActionMenuItem icon={Pencil} onClick={() => navigate(`/sources/${source.id}`)}>
          {t('common.edit')}
        </ActionMenuItem>
        <ActionMenuItem icon={Trash2} isDestructive onClick={() => setIsConfirmingRemoval(true)}>
          {t('common.remove')}
        </ActionMenuItem>
      </ActionMenu>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('sources.removeTitle')}
          message={t('sources.removeMessage', { url: source.displayUrl })}
          confirmLabel={t('common.remove')}
          isPending={removal.isPending}
          onConfirm={() => removal.mutate()}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
