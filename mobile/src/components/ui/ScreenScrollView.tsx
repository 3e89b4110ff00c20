import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({
  onRefresh,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      contentContainerStyle={{ ...contentPadding, gap: 12 }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
