import { Popover, PopoverButton, PopoverPanel } from '@headlessui/react';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from 'react-router';

import { updateOwnAccount } from '../../api/generated/client';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { getLanguage } from '../../i18n/format';
import { Button } from '../ui/Button';
import { LanguageDropdown } from './LanguageDropdown';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { email, role } = useAccount();
  const mailLanguageUpdate = useAction(() => updateOwnAccount({ language: getLanguage() }));

  return (
    <Popover className="relative ml-auto shrink-0">
      <PopoverButton
        aria-label={t('navigation.account')}
        title={email}
        className="size-11 rounded-full bg-primary-fill text-base font-semibold uppercase text-primary hover:bg-primary hover:text-white"
      >
        {email[0]}
      </PopoverButton>
      <PopoverPanel className="absolute right-0 top-full mt-2 flex w-72 flex-col gap-3 rounded-xl border bg-white p-4 shadow-lg">
        <div>
          <p className="wrap-anywhere font-medium">{email}</p>
          <p className="font-light text-secondary">{t(`choices.role.${role}`)}</p>
        </div>
        <LanguageDropdown onChanged={mailLanguageUpdate.mutate} />
        <Form method="post" action="/sign-out">
          <Button type="submit" icon={LogOut} className="w-full">
            {t('account.signOut')}
          </Button>
        </Form>
      </PopoverPanel>
    </Popover>
  );
}
