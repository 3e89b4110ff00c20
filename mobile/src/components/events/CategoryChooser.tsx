import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../alerts/PermissionBanner';
import { AppText } from '../ui/AppText';
import { BottomSheet, type BottomSheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { EventCategoryPicker } from './EventCategoryPicker';

export function CategoryChooser({
  isVisible,
  onClose,
}: Pick<BottomSheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('events');

  return (
    <BottomSheet isVisible={isVisible} title={t('myCategories.title')} onClose={onClose}>
      <AppText variant="bodySmall" color="secondary">
        {t('myCategories.note')}
      </AppText>
      <EventCategoryPicker />
      <PermissionBanner />
      <Button label={t('myCategories.done')} className="mt-1" onPress={onClose} />
    </BottomSheet>
  );
}
