import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, type Route } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MiniPlayer } from '../components/radio/MiniPlayer';
import { TabList } from '../components/ui/TabList';
import { setBottomBarHeight } from '../store/toastStore';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

/** The mini-player and the tabs. Both take up layout space, so neither can cover a row. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [height, setHeight] = useState(0);
  const isVisible = useIsFocused();
  const focusedRoute = state.routes[state.index];

  useEffect(() => setBottomBarHeight(isVisible ? height : 0), [isVisible, height]);

  function selectTab(route: Route<string>): void {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="bg-background"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MiniPlayer isHomeFocused={focusedRoute?.name === 'Home'} />
      <TabList
        className="flex-row border-t border-border bg-card px-2"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={route === focusedRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </TabList>
    </View>
  );
}
