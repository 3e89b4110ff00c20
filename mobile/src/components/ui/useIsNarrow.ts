import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_DECORATION = 250;

/** Whether the window is narrower than `minWidth`, once the system text scale is allowed for. */
export function useIsNarrow(minWidth = 360): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** Whether a row's text needs the width that its image or icon would take. */
export function useIsTextLarge(): boolean {
  return useIsNarrow(MIN_WIDTH_FOR_DECORATION);
}
