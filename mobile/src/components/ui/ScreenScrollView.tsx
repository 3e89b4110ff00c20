import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({
  onRefresh,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ ...contentPadding, gap: 12 }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // The content may have nothing focusable, and a keyboard must still be able to scroll it.
      tabIndex={0}
      {...scrollViewProps}
    />
  );
}
