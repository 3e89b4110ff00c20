import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { triggerHaptic } from '../../services/haptics';
import { SwitchTrack } from './SwitchTrack';

export interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  'aria-label': string;
  accessibilityHint?: string;
  disabled?: boolean;
  /** Lays the track out inside a larger touch target. */
  renderContent?: (track: ReactElement) => ReactElement;
}

export function Switch({
  value,
  onValueChange,
  renderContent = (track) => track,
  ...pressableProps
}: SwitchProps): ReactElement {
  function toggleValue(): void {
    triggerHaptic();
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      className="min-h-11 justify-center active:opacity-70"
      onPress={toggleValue}
      {...pressableProps}
    >
      {renderContent(
        <View className={pressableProps.disabled ? 'opacity-40' : ''}>
          <SwitchTrack isOn={value} />
        </View>,
      )}
    </Pressable>
  );
}
