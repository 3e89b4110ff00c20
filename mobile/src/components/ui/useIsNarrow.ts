import { useWindowDimensions } from 'react-native';

/** Whether the window is narrower than `minWidth`, once the system text scale is allowed for. */
export function useIsNarrow(minWidth = 360): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
