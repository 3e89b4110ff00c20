import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

export function CameraGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
      {Children.map(children, (tile) => (
        <View className="w-1/2 px-1.5">{tile}</View>
      ))}
    </View>
  );
}
