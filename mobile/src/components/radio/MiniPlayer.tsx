import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlayerItem } from '../../hooks/usePlayerItem';
import { useRadioStation } from '../../hooks/useRadio';
import { usePlaybackStore } from '../../store/playback/playbackStore';
import { MiniPlayerBar } from './MiniPlayerBar';
import { MiniPlayerItem } from './MiniPlayerItem';

/** Shows what is loaded. With nothing loaded it appears on Home only, and offers the station. */
export function MiniPlayer({ isHomeFocused }: { isHomeFocused: boolean }): ReactElement | null {
  const { t } = useTranslation('radio');
  const linkTo = useLinkTo();
  const isIdle = usePlaybackStore((state) => state.status === 'idle');
  const item = usePlayerItem();
  const station = useRadioStation();
  const isOnline = useIsOnline();

  if (isIdle && !isHomeFocused) {
    return null;
  }
  if (item) {
    return <MiniPlayerItem item={item} />;
  }

  const onlineSubtitle = t(
    station.status === 'loading' ? 'status.buffering' : 'station.unavailable',
  );
  return (
    <MiniPlayerBar
      title={t('liveRadio')}
      subtitle={isOnline ? onlineSubtitle : t('status.offline')}
      onPress={() => linkTo('/radio')}
    />
  );
}
