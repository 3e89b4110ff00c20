import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';

import { hasErrorCode } from '../../api/errors';
import { refreshQueries } from '../../api/queryClient';
import { Button } from '../ui/Button';
import { FormError } from './FormError';
import { UNGUARDED_NAVIGATION, UnsavedChangesGuard } from './UnsavedChangesGuard';

interface SaveBarProps {
  error: Error | null;
  /** Offered after a `stale_version` error. */
  onOverwrite?: () => void;
  children: ReactNode;
}

/** Keeps a long form's error and buttons in view, and guards its unsaved input. */
export function SaveBar({ error, onOverwrite, children }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  const { search } = useLocation();
  const navigate = useNavigate();

  /** Pages key their form on the location, so a navigation restarts it. */
  async function reloadForm(): Promise<void> {
    await refreshQueries();
    await navigate({ search }, UNGUARDED_NAVIGATION);
  }

  const conflictActions = hasErrorCode(error, 'stale_version') && (
    <>
      <Button onClick={reloadForm}>{t('form.reload')}</Button>
      <Button variant="danger" onClick={onOverwrite}>
        {t('form.overwrite')}
      </Button>
    </>
  );
  return (
    <div className="sticky bottom-0 z-10 rounded-t-xl bg-background pb-3">
      <div className="space-y-3 rounded-xl border bg-white p-3 shadow-lg shadow-sidebar/5">
        <FormError error={error} actions={conflictActions} />
        <div className="flex items-center justify-end gap-2 max-sm:*:flex-1">
          {isDirty && (
            <p className="mr-auto pl-2 text-secondary max-sm:hidden">{t('form.unsaved')}</p>
          )}
          {children}
        </div>
      </div>
      {isDirty && <UnsavedChangesGuard />}
    </div>
  );
}
