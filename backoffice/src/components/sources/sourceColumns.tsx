import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { SourceStatus } from '../../api/generated/client';
import { formatDateTime } from '../../i18n/format';
import { RECORD_DEFINITIONS } from '../../records/definitions';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import type { Column } from '../ui/Table';
import { SkippedItems } from './SkippedItems';
import { SourceMenu } from './SourceMenu';

function renderName({ recordType, format, displayUrl, failingSince }: SourceStatus): ReactNode {
  return (
    <div className="flex items-center gap-3 md:min-w-56">
      <IconCircle
        icon={RECORD_DEFINITIONS[recordType].icon}
        tone={failingSince ? 'danger' : 'primary'}
      />
      <div className="wrap-anywhere">
        <p className="font-medium">{t(`recordTypes.${recordType}.title`)}</p>
        <p className="text-xs font-light text-secondary">
          {t(`sources.formats.${format}.name`)} · {displayUrl}
        </p>
      </div>
    </div>
  );
}

function renderHealth({ failingSince, lastSuccessAt }: SourceStatus): ReactNode {
  if (failingSince) {
    return <Badge tone="danger">{t('sources.failing')}</Badge>;
  }
  return lastSuccessAt ? (
    <Badge tone="success">{t('sources.working')}</Badge>
  ) : (
    <Badge tone="neutral">{t('sources.waiting')}</Badge>
  );
}

function renderLastSuccess({ lastSuccessAt, skippedItems }: SourceStatus): ReactNode {
  return (
    <div className="max-w-64">
      <p className="whitespace-nowrap">
        {lastSuccessAt ? formatDateTime(lastSuccessAt) : t('common.never')}
      </p>
      <SkippedItems items={skippedItems} totalCount={skippedItems.length} />
    </div>
  );
}

function renderLastError({ lastErrorAt, lastErrorCode, lastError }: SourceStatus): ReactNode {
  if (!lastErrorAt || !lastErrorCode) {
    return '—';
  }
  return (
    <div className="wrap-anywhere max-w-64">
      <p>{t(`errors.${lastErrorCode}`)}</p>
      <p className="text-xs text-secondary">
        {formatDateTime(lastErrorAt)} · <span lang="en">{lastError}</span>
      </p>
    </div>
  );
}

export const SOURCE_COLUMNS: Column<SourceStatus>[] = [
  { labelKey: 'records.source', renderCell: renderName },
  { labelKey: 'fields.status', renderCell: renderHealth },
  { labelKey: 'sources.lastSuccess', renderCell: renderLastSuccess },
  { labelKey: 'sources.lastError', renderCell: renderLastError },
  {
    labelKey: 'common.actions',
    hasMenu: true,
    renderCell: (source) => <SourceMenu source={source} />,
  },
];
