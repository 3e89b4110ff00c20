import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { ignoreRepeatedClicks } from './ignoreRepeatedClicks';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isPending,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onCancel}>
      <p className="wrap-anywhere text-secondary">{message}</p>
      <DialogActions>
        <Button onClick={onCancel}>{cancelLabel ?? t('common.cancel')}</Button>
        <Button variant="danger" isPending={isPending} onClick={ignoreRepeatedClicks(onConfirm)}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
