import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Raw colour values, for props that take no class name. */
export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
