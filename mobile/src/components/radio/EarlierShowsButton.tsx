import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { IconCaption } from '../player/IconCaption';

export function EarlierShowsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('radio');

  return (
    <Pressable
      role="button"
      className="min-h-11 items-center justify-center px-4 active:bg-muted"
      onPress={onPress}
    >
      <IconCaption icon="chevron-up" text={t('schedule.earlier')} color="primaryText" />
    </Pressable>
  );
}
