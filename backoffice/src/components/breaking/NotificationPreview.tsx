import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICON_URL } from '../../config';

export function NotificationPreview({ title, body }: { title: string; body: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <figure className="rounded-xl bg-gradient-to-br from-primary to-primary-deep px-3 pb-7 pt-4">
      <figcaption className="eyebrow mb-3 text-center text-white">
        {t('breaking.previewCaption')}
      </figcaption>
      <div className="flex items-start gap-3 rounded-2xl bg-white p-3 shadow-lg">
        <img src={ICON_URL} alt="" className="size-10 rounded-[10px]" />
        <div className="wrap-anywhere">
          <p className="font-semibold">{title}</p>
          <p className="font-light">{body}</p>
        </div>
      </div>
    </figure>
  );
}
