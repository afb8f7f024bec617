import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

const ROOM_FOR_TWO_ACROSS = 260;
const SMALL_PHONE = 340;

/** Measured in the parent's own text size. Heights are no guide, as they change with the keyboard. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** For a list of cards on a wide screen. */
export function useCardColumns(): number {
  return useTextWidth() > size.column ? 2 : 1;
}

/** A small phone, or a larger one whose text has been enlarged. */
export function useSmallScreen(): boolean {
  return useTextWidth() < SMALL_PHONE;
}

/** Text this large, or a window this narrow from zooming, leaves room for one thing across. */
export function useLargeText(): boolean {
  return useTextWidth() < ROOM_FOR_TWO_ACROSS;
}

/** Zooming enlarges icons and margins too, so it crowds even a bar whose text hardly grows. */
export function useZoomed(): boolean {
  return useWindowDimensions().width < ROOM_FOR_TWO_ACROSS;
}
