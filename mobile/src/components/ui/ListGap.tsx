import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ListGap(): ReactElement {
  return <View className="h-3" />;
}
