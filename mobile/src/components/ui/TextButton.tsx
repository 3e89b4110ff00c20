import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import type { Action } from './types';

interface TextButtonProps extends Action {
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  onPress,
  color = 'primaryText',
  ...textProps
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
      onPress={() => onPress()}
    >
      <AppText variant="caption" weight="semibold" color={color} {...textProps}>
        {label}
      </AppText>
    </Pressable>
  );
}
