import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();

  return (
    <Overlay isVisible={isVisible} aria-label={title} className="justify-end" onClose={onClose}>
      <View
        className="max-h-[85%] rounded-t-[32px] border border-b-0 border-border bg-background"
        style={{ paddingBottom: bottom }}
      >
        <View className="flex-row items-center gap-3 px-5 pb-3 pt-5">
          <AppText role="heading" variant="photoTitle" className="flex-1">
            {title}
          </AppText>
          <IconButton icon="close" aria-label={t('close')} onPress={() => onClose()} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-3 px-5 pb-5"
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
