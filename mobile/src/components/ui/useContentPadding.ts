import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 20;

/** Padding of a screen's scrolling content. Inside a tab, the tab bar covers the bottom inset. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;

  return { paddingHorizontal: GUTTER, paddingBottom: GUTTER + (isInsideTab ? 0 : bottom) };
}
