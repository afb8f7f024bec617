import { useWindowDimensions } from 'react-native';

const ROOM_FOR_TWO_ACROSS = 260;

/** Text this large, or a window this narrow from zooming, leaves room for one thing across. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_ACROSS;
}

/** Zooming enlarges icons and margins too, so it crowds even a bar whose text hardly grows. */
export function useZoomed(): boolean {
  return useWindowDimensions().width < ROOM_FOR_TWO_ACROSS;
}
