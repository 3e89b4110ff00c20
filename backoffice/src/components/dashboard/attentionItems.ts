import { t } from 'i18next';
import { BellOff, type LucideIcon, Rss, Trophy, VideoOff } from 'lucide-react';

import type { Dashboard, StaffRole } from '../../api/generated/client';
import { formatDateTime } from '../../i18n/format';
import { getRecordPath } from '../../records/definitions';
import type { Tone } from '../ui/tones';

export interface AttentionItem {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** The page that resolves the item, if the member's role may open it. */
  path?: string;
}

export function listAttentionItems(dashboard: Dashboard, role: StaffRole): AttentionItem[] {
  const items: AttentionItem[] = [];
  if (!dashboard.hasTopBeachesToday) {
    items.push({
      icon: Trophy,
      tone: 'warning',
      title: t('dashboard.noTopBeaches'),
      message: t('dashboard.noTopBeachesMessage'),
      path: '/top-beaches',
    });
  }
  for (const { recordType, failingSince, lastErrorCode } of dashboard.failingSources) {
    items.push({
      icon: Rss,
      tone: 'danger',
      title: t('dashboard.sourceFailing', { type: t(`recordTypes.${recordType}.title`) }),
      message: t('sources.failingSince', {
        time: formatDateTime(failingSince),
        cause: t(`errors.${lastErrorCode ?? 'internal_error'}`),
      }),
      path: role === 'administrator' ? '/sources' : undefined,
    });
  }
  for (const { id, name, isFlaggedOffline } of dashboard.offlineCameras) {
    items.push({
      icon: VideoOff,
      tone: 'warning',
      title: t('dashboard.cameraOffline', { name }),
      message: t(isFlaggedOffline ? 'dashboard.cameraFlagged' : 'dashboard.cameraDown'),
      path: getRecordPath('cameras', id),
    });
  }
  for (const platform of dashboard.unconfiguredPushPlatforms) {
    items.push({
      icon: BellOff,
      tone: 'danger',
      title: t(`dashboard.pushUnconfigured.${platform}`),
      message: t('dashboard.pushUnconfiguredMessage'),
    });
  }
  return items;
}
