import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { RemoteImage } from '../ui/RemoteImage';
import { ScreenScrollView } from '../ui/ScreenScrollView';

/** Of the header, text and controls. On a short screen the artwork shrinks to keep them visible. */
const RESERVED_HEIGHT = 410;
const MIN_ARTWORK_SIZE = 140;

interface PlayerLayoutProps {
  label: string;
  artworkUrl: string | null | undefined;
  headerButton?: ReactNode;
  children: ReactNode;
}

export function PlayerLayout({
  label,
  artworkUrl,
  headerButton,
  children,
}: PlayerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const maxArtworkSize = Math.max(MIN_ARTWORK_SIZE, height - top - bottom - RESERVED_HEIGHT);

  return (
    <>
      <View className="mb-4 mt-2 flex-row items-center gap-2 px-5">
        <IconButton
          icon="chevron-down"
          aria-label={t('close')}
          onPress={() => navigation.goBack()}
        />
        <Label className="flex-1 text-center" numberOfLines={2}>
          {label}
        </Label>
        <View className="w-11">{headerButton}</View>
      </View>
      <ScreenScrollView alwaysBounceVertical={false}>
        <View className="mb-3 w-full self-center" style={{ maxWidth: maxArtworkSize }}>
          <RemoteImage
            url={artworkUrl}
            fallbackIcon="mic"
            className="aspect-square w-full rounded-3xl"
          />
        </View>
        {children}
      </ScreenScrollView>
    </>
  );
}
