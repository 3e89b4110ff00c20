import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { RemoteImage } from '../ui/RemoteImage';
import { ScreenScrollView } from '../ui/ScreenScrollView';

/** Leaves room for the controls on a short screen. */
const MAX_ARTWORK_HEIGHT_RATIO = 0.42;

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
        <View
          className="mb-3 w-full self-center"
          style={{ maxWidth: height * MAX_ARTWORK_HEIGHT_RATIO }}
        >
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
