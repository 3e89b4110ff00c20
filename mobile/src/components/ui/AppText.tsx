import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { FONT_FAMILIES, type FontWeight } from '../../theme/fonts';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives every digit the same width, for times and counters. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  weight,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { weight: defaultWeight, maxScale, lineHeight, ...metrics } = TEXT_VARIANTS[variant];

  return (
    <Text
      // NativeWind's wrapper resolves every new `style` in a second render, even with no class.
      {...(textProps.className === undefined && { cssInterop: false })}
      maxFontSizeMultiplier={maxScale}
      style={[
        { ...metrics, color: colors[color], fontFamily: FONT_FAMILIES[weight ?? defaultWeight] },
        // A fixed line height does not shrink, so iOS would reduce a text that is a rounding error
        // too tall to its 4 pt minimum.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
