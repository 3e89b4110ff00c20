import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has no trait for the roles `tablist` and `tab`, so VoiceOver would read tabs as plain text.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The container of controls that have the role `tab`. */
export function TabList(viewProps: ViewProps): ReactElement {
  return <View {...ROLE_PROPS} collapsable={false} {...viewProps} />;
}
