import { useMutation, useQuery } from '@tanstack/react-query';
import { Send, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BreakingAlertPreview,
  confirmBreakingNews,
  previewBreakingNews,
} from '../../api/generated/client';
import { refreshQueries } from '../../api/queryClient';
import { formatDateTime } from '../../i18n/format';
import { FormError } from '../form/FormError';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ignoreRepeatedClicks } from '../ui/ignoreRepeatedClicks';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { NotificationPreview } from './NotificationPreview';

function DeliveryNotice({ recipientCount, sentAt }: BreakingAlertPreview): ReactNode {
  const { t } = useTranslation();
  return sentAt ? (
    <Notice tone="success">{t('breaking.sentAt', { time: formatDateTime(sentAt) })}</Notice>
  ) : (
    <Notice tone="warning" icon={Users}>
      {t('breaking.recipients', { count: recipientCount })}
    </Notice>
  );
}

export function BreakingDialog({
  articleId,
  onClose,
}: {
  articleId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['breakingPreview', articleId],
    queryFn: () => previewBreakingNews(articleId),
    gcTime: 0,
  });
  const confirmation = useMutation({
    mutationFn: () => confirmBreakingNews(articleId),
    onSettled: refreshQueries,
  });
  const confirmLabel = t(query.data?.sentAt ? 'breaking.markWithoutAlert' : 'breaking.send');

  return (
    <Dialog title={t('breaking.dialogTitle')} onClose={onClose}>
      <QueryState query={query} isCompact>
        {(preview) => (
          <>
            <NotificationPreview title={preview.title} body={preview.body} />
            <DeliveryNotice {...preview} />
          </>
        )}
      </QueryState>
      <FormError error={confirmation.error} />
      <div className="flex flex-col gap-2">
        <Button
          variant="danger"
          icon={Send}
          disabled={!query.data || confirmation.isSuccess}
          isPending={confirmation.isPending}
          onClick={ignoreRepeatedClicks(() => confirmation.mutate())}
        >
          {confirmation.isSuccess ? t('breaking.marked') : confirmLabel}
        </Button>
        <Button onClick={onClose}>
          {t(confirmation.isSuccess ? 'common.close' : 'common.cancel')}
        </Button>
      </div>
    </Dialog>
  );
}
