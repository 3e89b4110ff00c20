import { type ReactNode, useState } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { importSheet, type SheetPreview, type SheetType } from '../../api/generated/client';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ignoreRepeatedClicks } from '../ui/ignoreRepeatedClicks';

export interface PreviewedSheet {
  type: SheetType;
  file: File;
  preview: SheetPreview;
}

export function ImportButton({ type, file, preview }: PreviewedSheet): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [isAskingAboutAlerts, setIsAskingAboutAlerts] = useState(false);
  const sheetImport = useAction(async (shouldAlert: boolean) => {
    setIsAskingAboutAlerts(false);
    const { createdCount, updatedCount } = await importSheet(type, { file }, { shouldAlert });
    toast.success(t('sheets.imported', { count: createdCount + updatedCount }));
    await navigate(`/records/${type}`);
  });

  return (
    <>
      <Button
        variant="primary"
        isPending={sheetImport.isPending}
        onClick={() =>
          preview.newUpcomingEventCount > 0
            ? setIsAskingAboutAlerts(true)
            : sheetImport.mutate(false)
        }
      >
        {t('sheets.importRows', { count: preview.createdCount + preview.updatedCount })}
      </Button>
      {isAskingAboutAlerts && (
        <Dialog title={t('sheets.alertTitle')} onClose={() => setIsAskingAboutAlerts(false)}>
          <p className="text-secondary">
            {t('sheets.alertMessage', { count: preview.newUpcomingEventCount })}
          </p>
          <div className="flex flex-col gap-2">
            <Button
              variant="primary"
              onClick={ignoreRepeatedClicks(() => sheetImport.mutate(false))}
            >
              {t('sheets.importWithoutAlerts')}
            </Button>
            <Button onClick={ignoreRepeatedClicks(() => sheetImport.mutate(true))}>
              {t('sheets.importWithAlerts')}
            </Button>
            <Button className="border-none" onClick={() => setIsAskingAboutAlerts(false)}>
              {t('common.cancel')}
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
}
