import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type NavigateOptions, NavigationType, useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Skips the confirmation dialog, once the form's record has been saved or deleted. */
export const UNGUARDED_NAVIGATION: NavigateOptions = {
  replace: true,
  state: { isUnguarded: true },
};

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

export function UnsavedChangesGuard(): ReactNode {
  const { t } = useTranslation();
  // The state stays in the history, so going back to such an entry must still be blocked.
  const blocker = useBlocker(
    ({ historyAction, nextLocation }) =>
      historyAction === NavigationType.Pop || !nextLocation.state?.isUnguarded,
  );
  useBeforeUnload(preventUnload);

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        onConfirm={blocker.proceed}
        onCancel={blocker.reset}
      />
    )
  );
}
