import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaybackItem } from '../../domain/playback';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlayback } from '../../hooks/usePlayback';
import { useSleepTimer } from '../../hooks/useSleepTimer';
import { IconCaption, type IconCaptionProps } from './IconCaption';

interface PlaybackNoteProps extends Pick<IconCaptionProps, 'color' | 'className'> {
  item: PlaybackItem;
}

/** Says why `item` is silent, or else when the sleep timer will stop it. */
export function PlaybackNote({ item, ...captionProps }: PlaybackNoteProps): ReactElement | null {
  const { t } = useTranslation('radio');
  const { formatDuration } = useFormatter();
  const { status, statusText, needsConnection } = usePlayback(item);
  const { setting, remainingSeconds } = useSleepTimer();

  function getNote(): Pick<IconCaptionProps, 'icon' | 'text'> | null {
    if (status === 'failed' && !needsConnection) {
      return { icon: 'alert-circle', text: t(`failure.${item.type}`) };
    }
    // Ordinary buffering is brief, and the play button already shows it.
    if (statusText && (needsConnection || status === 'reconnecting')) {
      return { icon: needsConnection ? 'cloud-offline' : 'sync', text: statusText };
    }
    if (remainingSeconds !== undefined) {
      return {
        icon: 'moon',
        text: t('sleepTimer.stopsIn', { duration: formatDuration(remainingSeconds) }),
      };
    }
    const stopsAtEnd = setting === 'endOfEpisode' && item.type === 'episode';
    return stopsAtEnd ? { icon: 'moon', text: t('sleepTimer.stopsAtEnd') } : null;
  }

  const note = getNote();
  return note && <IconCaption aria-live="polite" {...note} {...captionProps} />;
}
