import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RadioShow, RadioStation } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { useNowPlaying } from '../../hooks/useRadio';
import { IconCaption } from '../player/IconCaption';
import { StaleBadge } from '../query/StaleBadge';
import { AppText } from '../ui/AppText';
import { useIsNarrow } from '../ui/useIsNarrow';

interface OnAirTextProps {
  station: RadioStation;
  show: RadioShow | undefined;
  isOnHero?: boolean;
}

/** The scheduled show and its host, and the track when the stream names one. */
export function OnAirText({ station, show, isOnHero = false }: OnAirTextProps): ReactElement {
  const { t } = useTranslation('radio');
  const nowPlaying = useNowPlaying();
  const isNarrow = useIsNarrow();
  const track = nowPlaying.data;
  const detailColor = isOnHero ? 'white' : 'secondary';

  return (
    <View className="gap-1">
      <AppText
        role="heading"
        variant={isNarrow ? 'headline' : 'title'}
        color={isOnHero ? 'white' : 'foreground'}
      >
        {show?.title ?? station.name}
      </AppText>
      {show?.host ? (
        <AppText weight="medium" color={detailColor}>
          {t('hostedBy', { host: show.host })}
        </AppText>
      ) : null}
      {track && (
        <>
          <IconCaption
            icon="musical-notes"
            text={joinDetails(track.title, track.artist)}
            color={detailColor}
            className="mt-1"
          />
          <StaleBadge resource={nowPlaying} className="self-start" />
        </>
      )}
    </View>
  );
}
