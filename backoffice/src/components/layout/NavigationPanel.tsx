import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { useAccount } from '../../hooks/useAccount';
import { Brand } from './Brand';
import { NAVIGATION_GROUPS } from './navigationGroups';

export function NavigationPanel({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  const groups = NAVIGATION_GROUPS.filter(
    (group) => !group.isForAdministrators || role === 'administrator',
  );

  return (
    <div className="flex h-full w-64 flex-col bg-sidebar text-white [color-scheme:dark] [&_:focus-visible]:outline-white">
      <div className="px-5 py-4">
        <Brand />
      </div>
      <nav
        aria-label={t('navigation.menu')}
        className="flex-1 space-y-3 overflow-y-auto px-3 pb-3 pt-1"
      >
        {groups.map((group) => (
          <div key={group.labelKey}>
            <p className="eyebrow px-3 pb-1 text-gray-400">{t(group.labelKey)}</p>
            {group.links.map(({ path, labelKey, icon: Icon }) => (
              <NavLink
                key={path}
                to={path}
                onClick={onNavigate}
                className="flex min-h-11 items-center gap-3 rounded-lg px-3 font-light text-gray-300 hover:bg-white/10 hover:text-white aria-[current=page]:bg-primary aria-[current=page]:font-medium aria-[current=page]:text-white lg:min-h-[30px]"
              >
                <Icon className="size-4 shrink-0" />
                {t(labelKey)}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
    </div>
  );
}
