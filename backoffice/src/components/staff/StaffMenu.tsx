import { Mail, ShieldCheck, Trash2, UserCheck, UserX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteStaffMember,
  resendInvitation,
  type StaffAccessChange,
  type StaffMember,
  updateStaffMember,
} from '../../api/generated/client';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { ActionMenu, ActionMenuItem } from '../ui/ActionMenu';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function StaffMenu({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { id, email, status } = member;
  const account = useAccount();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const accessChange = useAction(
    (change: StaffAccessChange) => updateStaffMember(id, change),
    t('records.saved'),
  );
  const invitation = useAction(() => resendInvitation(id), t('staff.invitationSent', { email }));
  const deletion = useAction(() => deleteStaffMember(id), t('records.deleted'));
  const otherRole = member.role === 'editor' ? 'administrator' : 'editor';
  const isDeactivated = status === 'deactivated';

  // The signed-in member has no menu, so that they cannot revoke their own access by accident.
  if (id === account.id) {
    return <p className="px-2 py-3 text-center text-secondary">{t('staff.you')}</p>;
  }
  return (
    <>
      <ActionMenu label={t('common.actionsFor', { name: email })}>
        {status === 'invited' && (
          <ActionMenuItem icon={Mail} onClick={() => invitation.mutate()}>
            {t('staff.resendInvitation')}
          </ActionMenuItem>
        )}
        <ActionMenuItem icon={ShieldCheck} onClick={() => accessChange.mutate({ role: otherRole })}>
          {t(`staff.changeRoleTo.${otherRole}`)}
        </ActionMenuItem>
        <ActionMenuItem
          icon={isDeactivated ? UserCheck : UserX}
          onClick={() => accessChange.mutate({ isActive: isDeactivated })}
        >
          {t(isDeactivated ? 'staff.reactivate' : 'staff.deactivate')}
        </ActionMenuItem>
        <ActionMenuItem icon={Trash2} isDestructive onClick={() => setIsConfirmingDeletion(true)}>
          {t('common.delete')}
        </ActionMenuItem>
      </ActionMenu>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('records.deleteTitle', { name: email })}
          message={t('staff.deleteMessage')}
          confirmLabel={t('common.delete')}
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
