import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICON_URL } from '../../config';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <img src={ICON_URL} alt="" className="size-10 rounded-[10px]" />
      <div>
        <p className="text-lg font-bold leading-tight">Fanari</p>
        <p className="text-xs font-light opacity-75">{t('navigation.backOffice')}</p>
      </div>
    </div>
  );
}
