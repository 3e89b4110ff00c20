import { Dialog, DialogBackdrop, DialogPanel } from '@headlessui/react';
import { Menu, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { NavigationPanel } from './NavigationPanel';

export function NavigationDrawer(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={Menu}
        label={t('navigation.menu')}
        className="-ml-2 lg:hidden"
        onClick={() => setIsOpen(true)}
      />
      <Dialog
        open={isOpen}
        onClose={closeDrawer}
        aria-label={t('navigation.menu')}
        className="fixed inset-0 z-30"
      >
        <DialogBackdrop className="fixed inset-0 bg-sidebar/60" />
        <DialogPanel
          transition
          className="relative h-full w-64 data-[closed]:-translate-x-full motion-safe:transition-transform"
        >
          <NavigationPanel onNavigate={closeDrawer} />
          <IconButton
            icon={X}
            label={t('common.close')}
            className="absolute right-2 top-3.5 text-white"
            onClick={closeDrawer}
          />
        </DialogPanel>
      </Dialog>
    </>
  );
}
