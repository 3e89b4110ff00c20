import { Menu, MenuButton, MenuItem, MenuItems } from '@headlessui/react';
import { clsx } from 'clsx';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

export function ActionMenu({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Menu>
      <MenuButton as={IconButton} icon={Ellipsis} label={label} />
      <MenuItems
        anchor="bottom end"
        className="z-30 min-w-56 rounded-xl border bg-white p-1.5 shadow-lg outline-none"
      >
        {children}
      </MenuItems>
    </Menu>
  );
}

interface ActionMenuItemProps {
  icon: LucideIcon;
  isDestructive?: boolean;
  onClick: () => void;
  children: ReactNode;
}

export function ActionMenuItem({
  icon: Icon,
  isDestructive,
  onClick,
  children,
}: ActionMenuItemProps): ReactNode {
  return (
    <MenuItem
      as="button"
      type="button"
      onClick={onClick}
      className={clsx(
        'flex min-h-11 w-full items-center gap-3 rounded-lg px-3 text-left data-[focus]:bg-muted',
        isDestructive && 'text-danger',
      )}
    >
      <Icon className="size-4" />
      {children}
    </MenuItem>
  );
}
