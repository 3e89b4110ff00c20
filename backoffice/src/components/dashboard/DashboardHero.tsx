import { Plus, Zap } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import coastUrl from '../../assets/coast.svg';
import { formatDate } from '../../i18n/format';
import { LinkButton } from '../ui/Button';

export function DashboardHero({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <section className="relative isolate overflow-hidden rounded-xl bg-gradient-to-r from-primary-deep to-primary p-6 text-white [&_:focus-visible]:outline-white">
      <img
        src={coastUrl}
        alt=""
        className="absolute -bottom-10 right-0 -z-10 w-72 [mask-image:linear-gradient(to_right,transparent,black_40%)] max-md:hidden"
      />
      <p className="eyebrow">{formatDate(today)}</p>
      <h2 className="mt-1 text-2xl font-bold">{t('dashboard.heading')}</h2>
      <div className="mt-4 flex flex-wrap gap-2 max-sm:*:grow">
        <LinkButton to="/breaking" variant="danger" icon={Zap}>
          {t('dashboard.sendBreaking')}
        </LinkButton>
        <LinkButton to="/records/articles/new" icon={Plus} className="border-none">
          {t('recordTypes.articles.create')}
        </LinkButton>
      </div>
    </section>
  );
}
