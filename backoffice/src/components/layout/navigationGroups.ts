import type { ParseKeys } from 'i18next';
import {
  FileSpreadsheet,
  LayoutDashboard,
  type LucideIcon,
  Rss,
  Trophy,
  Users,
  Zap,
} from 'lucide-react';

import type { RecordType } from '../../api/generated/client';
import { RECORD_DEFINITIONS } from '../../records/definitions';

interface NavigationLink {
  path: string;
  labelKey: ParseKeys;
  icon: LucideIcon;
}

interface NavigationGroup {
  labelKey: ParseKeys;
  isForAdministrators?: boolean;
  links: NavigationLink[];
}

function buildRecordLinks(...types: RecordType[]): NavigationLink[] {
  return types.map((type) => ({
    path: `/records/${type}`,
    labelKey: `recordTypes.${type}.title`,
    icon: RECORD_DEFINITIONS[type].icon,
  }));
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    labelKey: 'navigation.newsroom',
    links: [
      { path: '/', labelKey: 'dashboard.title', icon: LayoutDashboard },
      { path: '/breaking', labelKey: 'breaking.title', icon: Zap },
      { path: '/top-beaches', labelKey: 'topBeaches.title', icon: Trophy },
      ...buildRecordLinks('articles', 'events'),
      { path: '/import', labelKey: 'sheets.title', icon: FileSpreadsheet },
    ],
  },
  {
    labelKey: 'navigation.live',
    links: buildRecordLinks('flights', 'quakes', 'yachts', 'cruise-calls'),
  },
  {
    labelKey: 'navigation.island',
    links: buildRecordLinks('beaches', 'beach-ranks', 'cameras', 'daily-info', 'weather'),
  },
  {
    labelKey: 'navigation.radio',
    links: buildRecordLinks('radio-station', 'radio-shows', 'now-playing', 'podcast-episodes'),
  },
  {
    labelKey: 'navigation.administration',
    isForAdministrators: true,
    links: [
      { path: '/sources', labelKey: 'sources.title', icon: Rss },
      { path: '/staff', labelKey: 'staff.title', icon: Users },
    ],
  },
];
