import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';

export function StorageNote(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <HeroCard icon="shield-checkmark" className="gap-1.5 p-5">
      <AppText variant="heading" color="white">
        {t('storageNote.title')}
      </AppText>
      <AppText variant="bodySmall" color="white">
        {t('storageNote.message')}
      </AppText>
    </HeroCard>
  );
}
