import { t } from 'i18next';
import { PenLine, ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import type { StaffMember } from '../../api/generated/client';
import { formatDateTime } from '../../i18n/format';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import type { Column } from '../ui/Table';
import { StaffMenu } from './StaffMenu';

const TONES_BY_STATUS = { active: 'success', invited: 'warning', deactivated: 'neutral' } as const;

function renderMember({ email, role }: StaffMember): ReactNode {
  return (
    <div className="flex items-center gap-3">
      {role === 'administrator' ? (
        <IconCircle icon={ShieldCheck} tone="accent" />
      ) : (
        <IconCircle icon={PenLine} tone="primary" />
      )}
      <div>
        <p className="wrap-anywhere font-medium">{email}</p>
        <p className="text-xs font-light text-secondary">{t(`choices.role.${role}`)}</p>
      </div>
    </div>
  );
}

export const STAFF_COLUMNS: Column<StaffMember>[] = [
  { labelKey: 'staff.member', renderCell: renderMember },
  {
    labelKey: 'fields.status',
    renderCell: ({ status }) => (
      <Badge tone={TONES_BY_STATUS[status]}>{t(`staff.statuses.${status}`)}</Badge>
    ),
  },
  {
    labelKey: 'staff.lastSignIn',
    renderCell: ({ lastSignInAt }) =>
      lastSignInAt ? formatDateTime(lastSignInAt) : t('common.never'),
  },
  {
    labelKey: 'common.actions',
    hasMenu: true,
    renderCell: (member) => <StaffMenu member={member} />,
  },
];
