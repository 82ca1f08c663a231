import { useWindowDimensions } from 'react-native';

/** The width that a row with an icon, a title and a value needs at a font scale of 1. */
const MIN_ROW_WIDTH = 250;

/** True if the system text size is so large for this window that side-by-side content must stack. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_ROW_WIDTH * fontScale;
}
