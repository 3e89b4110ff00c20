import { Video, VideoOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setCameraOfflineFlag } from '../../api/generated/client';
import { useAction } from '../../hooks/useAction';
import type { StoredRecord } from '../../records/recordDefinition';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function CameraOverrides({ camera }: { camera: StoredRecord }): ReactNode {
  const { t } = useTranslation();
  const { id, isFlaggedOffline, isStreamDown } = camera;
  const flagToggle = useAction(() =>
    setCameraOfflineFlag(id, { isFlaggedOffline: !isFlaggedOffline }),
  );
  return (
    <>
      {isStreamDown && <Notice tone="warning">{t('records.streamDown')}</Notice>}
      <Button
        icon={isFlaggedOffline ? Video : VideoOff}
        isPending={flagToggle.isPending}
        onClick={() => flagToggle.mutate()}
      >
        {t(isFlaggedOffline ? 'records.clearOfflineFlag' : 'records.flagOffline')}
      </Button>
    </>
  );
}
