import { Eye, EyeOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type RecordType, setRecordVisibility } from '../../api/generated/client';
import { useAction } from '../../hooks/useAction';
import type { StoredRecord } from '../../records/recordDefinition';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ArticleOverrides } from './ArticleOverrides';
import { CameraOverrides } from './CameraOverrides';
import { DeleteRecordButton } from './DeleteRecordButton';
import { LastChange } from './LastChange';
import { RecordBadges } from './RecordBadges';

export function RecordStatusCard({
  type,
  stored,
}: {
  type: RecordType;
  stored: StoredRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { id, isHidden } = stored;
  const visibilityToggle = useAction(() => setRecordVisibility(type, id, { isHidden: !isHidden }));

  return (
    <Card title={t('records.inApp')}>
      <div aria-live="polite">
        <RecordBadges stored={stored} />
      </div>
      <div>
        <p className="eyebrow mb-1 text-secondary">{t('records.lastChange')}</p>
        <LastChange {...stored} />
      </div>
      <div className="flex flex-col gap-2">
        {type === 'articles' && !isHidden && <ArticleOverrides article={stored} />}
        {type === 'cameras' && <CameraOverrides camera={stored} />}
        <Button
          icon={isHidden ? Eye : EyeOff}
          isPending={visibilityToggle.isPending}
          onClick={() => visibilityToggle.mutate()}
        >
          {t(isHidden ? 'records.show' : 'records.hide')}
        </Button>
        {stored.sourceId === null && <DeleteRecordButton type={type} stored={stored} />}
      </div>
    </Card>
  );
}
