import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EpisodePlayer } from '../components/player/EpisodePlayer';
import { RadioPlayer } from '../components/player/RadioPlayer';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { usePlayerItem } from '../hooks/usePlayerItem';

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation('radio');
  const linkTo = useLinkTo();
  const item = usePlayerItem();

  if (item) {
    return (
      <Screen>
        {item.type === 'radio' ? <RadioPlayer item={item} /> : <EpisodePlayer item={item} />}
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader backIcon="chevron-down" />
      <EmptyState
        icon="headset-outline"
        title={t('player.empty.title')}
        message={t('player.empty.message')}
        action={{ label: t('player.empty.action'), onPress: () => linkTo('/radio') }}
      />
    </Screen>
  );
}
