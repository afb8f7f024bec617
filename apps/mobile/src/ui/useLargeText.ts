import { useWindowDimensions } from 'react-native';

/** Text this large, or a window this narrow from zooming, leaves room for one thing across. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 260;
}
