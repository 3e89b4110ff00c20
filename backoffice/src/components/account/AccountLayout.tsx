import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import coastUrl from '../../assets/coast.svg';
import { ISLAND } from '../../config';
import { getLanguage } from '../../i18n/format';
import { Brand } from '../layout/Brand';
import { LanguageDropdown } from '../layout/LanguageDropdown';

interface AccountLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AccountLayout({ title, description, children }: AccountLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="grid min-h-dvh grid-cols-1 bg-white lg:grid-cols-2">
      <title>{`${title} · Fanari`}</title>
      <div className="flex flex-col gap-8 p-6 sm:p-10">
        <Brand />
        <div className="m-auto flex w-full max-w-sm flex-col gap-3">
          <h1 className="text-[28px] font-bold leading-tight">{title}</h1>
          <p className="mb-3 text-base font-light text-secondary">{description}</p>
          {children}
        </div>
        <div className="self-start">
          <LanguageDropdown />
        </div>
      </div>
      <div className="relative m-3 overflow-hidden rounded-3xl bg-gradient-to-b from-primary-deep to-primary p-12 text-white max-lg:hidden">
        <img src={coastUrl} alt="" className="absolute inset-x-0 bottom-0 w-full" />
        <p className="eyebrow relative">{ISLAND.name[getLanguage()]}</p>
        <p className="relative mt-3 max-w-md text-4xl font-bold leading-tight">
          {t('account.tagline')}
        </p>
      </div>
    </main>
  );
}
