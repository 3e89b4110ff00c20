import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quake } from '../../api/generated/models';
import { LINK_PREFIX } from '../../config/links';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuakeText } from '../../hooks/useQuakeText';
import { useShare } from '../../hooks/useShare';
import { IconButton } from '../ui/IconButton';

export function ShareQuakeButton({ quake }: { quake: Quake }): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { formatDate, formatTime } = useFormatter();
  const quakeText = useQuakeText(quake);
  const share = useShare();

  function shareQuake(): void {
    // The message is complete by itself, because the link opens only where the app is installed.
    const message = t('quakes.shareMessage', {
      ...quakeText,
      place: quake.place,
      date: formatDate(quake.occurredAt, 'dayMonthYear'),
      time: formatTime(quake.occurredAt),
    });
    share({ message, url: `${LINK_PREFIX}quakes/${quake.id}` });
  }

  return <IconButton icon="share-outline" aria-label={t('common:share')} onPress={shareQuake} />;
}
